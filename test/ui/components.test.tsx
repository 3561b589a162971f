import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { I18nextProvider } from 'react-i18next';
import { Modal, RefreshControl } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createI18n } from '../../core/translations';
import { createPaperTheme } from '../../theme';
import { Button } from '../../ui/Button';
import { SwitchRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { FormTextField, TextField } from '../../ui/TextField';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

function renderComponent(element, language = 'en') {
  render(
    <I18nextProvider i18n={createI18n(language)}>
      <PaperProvider theme={createPaperTheme('light', language)}>{element}</PaperProvider>
    </I18nextProvider>,
  );
}

test.each([
  ['en', 'गोमती नगर में Metro', 'NotoSansDevanagari_600SemiBold'],
  ['hi', 'Gomti Nagar', 'Figtree_600SemiBold'],
])('in %s, "%s" is set in %s', (language, text, fontFamily) => {
  renderComponent(<Text variant="headline">{text}</Text>, language);

  expect(screen.getByText(text)).toHaveStyle({ fontFamily });
});

test('a loading button ignores presses', () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a switch row is one switch that toggles its value', () => {
  const onChange = jest.fn();
  renderComponent(<SwitchRow label="Breaking news" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { checked: false }));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('the character counter counts code points', () => {
  renderComponent(<TextField label="Title" value="चाय🙂" characterLimit={80} />);

  expect(screen.getByText('4/80')).toBeOnTheScreen();
});

test('a form field shows its error only after it loses focus', async () => {
  renderComponent(
    <Formik
      initialValues={{ title: '' }}
      validate={() => ({ title: 'Too short' })}
      onSubmit={jest.fn()}
    >
      <FormTextField name="title" label="Title" />
    </Formik>,
  );

  await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'a'));
  expect(screen.queryByRole('alert')).toBeNull();

  await act(async () => fireEvent(screen.getByLabelText('Title'), 'blur'));
  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
});

test.each([
  ['Android Back', () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
  ['a tap on the scrim', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
])('%s dismisses a sheet', (_, dismiss) => {
  const onDismiss = jest.fn();
  renderComponent(<Sheet visible title="Options" onDismiss={onDismiss} />);

  dismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

describe('pull to refresh', () => {
  const getRefreshProps = () => screen.UNSAFE_getByType(RefreshControl).props;

  async function startRefresh(onRefresh) {
    renderComponent(<Screen onRefresh={onRefresh}>{null}</Screen>);
    await act(async () => getRefreshProps().onRefresh());
  }

  test('the spinner stops when the refresh settles', async () => {
    await startRefresh(async () => {});

    expect(getRefreshProps().refreshing).toBe(false);
  });

  test('the spinner of a stalled refresh stops after 15 s', async () => {
    await startRefresh(() => new Promise(() => {}));

    act(() => jest.advanceTimersByTime(14_999));
    expect(getRefreshProps().refreshing).toBe(true);

    act(() => jest.advanceTimersByTime(1));
    expect(getRefreshProps().refreshing).toBe(false);
  });
});
