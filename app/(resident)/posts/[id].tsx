export { PostScreen as default } from '../../../ui/posts/PostScreen';
