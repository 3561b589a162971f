export { HiddenSourcesScreen as default } from '../../ui/news/HiddenSourcesScreen';
