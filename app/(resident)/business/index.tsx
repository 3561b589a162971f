export { MyBusinessScreen as default } from '../../../ui/business/MyBusinessScreen';
