export { BlockedBusinessesScreen as default } from '../../ui/posts/BlockedBusinessesScreen';
