export { EmergencyScreen as default } from '../../../ui/emergency/EmergencyScreen';
