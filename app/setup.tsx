export { FirstAreaScreen as default } from '../ui/area/FirstAreaScreen';
