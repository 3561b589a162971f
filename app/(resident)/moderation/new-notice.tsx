export { NoticeComposerScreen as default } from '../../../ui/notifications/NoticeComposerScreen';
