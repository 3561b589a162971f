export { MutedWordsScreen as default } from '../../ui/news/MutedWordsScreen';
