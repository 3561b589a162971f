import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';

import { createI18n } from '../../core/translations';
import { createQueryClient } from '../../state/queryClient';
import { createPaperTheme } from '../../theme';
import { createPinMap } from '../../ui/map/createPinMap';

jest.useFakeTimers();

const urls = { tiles: 'file:///cache/india.pmtiles', glyphs: 'file:///{fontstack}/{range}.pbf' };

function renderMap(loadRenderer, colorScheme = 'light') {
  const PinMap = createPinMap(loadRenderer);
  render(
    <QueryClientProvider client={createQueryClient()}>
      <I18nextProvider i18n={createI18n('en')}>
        <PaperProvider theme={createPaperTheme(colorScheme, 'en')}>
          <PinMap point={{ lat: 26.85, lon: 81 }} accessibilityLabel="Map of Gomti Nagar" />
        </PaperProvider>
      </I18nextProvider>
    </QueryClientProvider>,
  );
}

async function getCanvasProps(colorScheme) {
  const Canvas = jest.fn(() => null);
  renderMap(async () => ({ Canvas, urls }), colorScheme);
  await waitFor(() => expect(Canvas).toHaveBeenCalled());
  return Canvas.mock.lastCall[0];
}

test('the map is centred on the pin, longitude first', async () => {
  const { center, mapStyle } = await getCanvasProps();

  expect([center, mapStyle.sources.pin.data.coordinates]).toEqual([
    [81, 26.85],
    [81, 26.85],
  ]);
});

test('the map reads the bundled tiles', async () => {
  const { mapStyle } = await getCanvasProps();

  expect(mapStyle.sources.india.url).toBe('pmtiles://file:///cache/india.pmtiles');
});

test('the map follows the colour scheme', async () => {
  const [light, dark] = [await getCanvasProps('light'), await getCanvasProps('dark')];

  expect(dark.mapStyle.layers[0].paint).not.toEqual(light.mapStyle.layers[0].paint);
});

test('a screen reader meets the map as one labelled image', async () => {
  await getCanvasProps();

  expect(screen.getByRole('img', { name: 'Map of Gomti Nagar' })).toBeOnTheScreen();
});

test('a map that cannot load says so', async () => {
  renderMap(() => Promise.reject(new Error('the disk is full')));

  expect(await screen.findByText(/Couldn’t show the map/)).toBeOnTheScreen();
});
