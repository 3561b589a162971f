export { AreasScreen as default } from '../../ui/area/AreasScreen';
