export { NoticeListScreen as default } from '../../../ui/notifications/NoticeListScreen';
