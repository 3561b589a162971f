export { NewsScreen as default } from '../../../ui/news/NewsScreen';
