export { WeatherScreen as default } from '../../ui/weather/WeatherScreen';
