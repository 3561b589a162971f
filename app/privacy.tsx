export { PrivacyScreen as default } from '../ui/legal/PrivacyScreen';
