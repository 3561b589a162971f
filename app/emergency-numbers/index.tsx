export { PublicEmergencyScreen as default } from '../../ui/emergency/PublicEmergencyScreen';
