export { ProfileScreen as default } from '../../../ui/business/ProfileScreen';
