export { DeleteAccountScreen as default } from '../../ui/legal/DeleteAccountScreen';
