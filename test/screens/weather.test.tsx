import { screen, within } from 'expo-router/testing-library';

import { temperatureUnitValue } from '../../core/weather/temperature';
import { buildAirQualityBody, buildForecastBody } from '../../dev/stand-ins/open-meteo/responses';
import { respondWith } from '../support/fakeHttp';
import { renderApp } from '../support/renderApp';
import { AIR_QUALITY_URL, buildWeatherHandlers, FORECAST_URL } from '../support/weather';

const renderWeather = (handlers, options = {}) => renderApp('/weather', { handlers, ...options });
const findWithin = async (testID, text) =>
  within(await screen.findByTestId(testID)).findByText(text);

test('the hero shows the current readings', async () => {
  const values = { temperature_2m: 16.2, relative_humidity_2m: 72, wind_speed_10m: 7.6 };
  await renderWeather(buildWeatherHandlers(values));

  expect(await findWithin('weather-hero', '16°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Humidity, 72%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wind, 8 km/h')).toBeOnTheScreen();
});

test('smog does not hide the heat tip', async () => {
  await renderWeather(buildWeatherHandlers({ us_aqi: 180, temperature_2m: 45 }));

  expect(await screen.findByText('Wear an N95 mask outdoors')).toBeOnTheScreen();
  expect(await screen.findByText('Drink water often')).toBeOnTheScreen();
});

test('a null AQI reads as unavailable', async () => {
  await renderWeather(buildWeatherHandlers({ us_aqi: null }));

  expect(await findWithin('weather-aqi', 'Unavailable')).toBeOnTheScreen();
});

test('the CPCB index has its own band', async () => {
  await renderWeather(buildWeatherHandlers({ us_aqi: 153, pm2_5: 60, pm10: 20 }));

  expect(await findWithin('weather-cpcb', 'Satisfactory')).toBeOnTheScreen();
});

test('the forecast shows when air quality fails', async () => {
  await renderWeather({ [FORECAST_URL]: buildForecastBody(), [AIR_QUALITY_URL]: respondWith(429) });

  expect(await screen.findByText('Couldn’t update the air quality.')).toBeOnTheScreen();
  expect(screen.getByTestId('weather-hero')).toBeOnTheScreen();
});

test('air quality shows when the forecast fails', async () => {
  const airQuality = buildAirQualityBody({ values: { us_aqi: 180 } });
  await renderWeather({ [FORECAST_URL]: respondWith(429), [AIR_QUALITY_URL]: airQuality });

  expect(await findWithin('weather-aqi', 'Unhealthy')).toBeOnTheScreen();
  expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
});

test('a 429 is not retried', async () => {
  const { getRequests } = await renderWeather({ [FORECAST_URL]: respondWith(429) });

  await screen.findByText('Weather unavailable');

  expect(getRequests(FORECAST_URL)).toHaveLength(1);
});

test('the stored unit converts the temperature', async () => {
  const storedValues = [[temperatureUnitValue, 'fahrenheit']];
  await renderWeather(buildWeatherHandlers({ temperature_2m: 20 }), { storedValues });

  expect(await findWithin('weather-hero', '68°')).toBeOnTheScreen();
});
