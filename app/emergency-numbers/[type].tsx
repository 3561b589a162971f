export { ServiceListScreen as default } from '../../ui/emergency/ServiceListScreen';
