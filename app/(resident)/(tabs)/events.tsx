export { EventsScreen as default } from '../../../ui/posts/EventsScreen';
