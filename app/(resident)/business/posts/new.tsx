export { PostEditorScreen as default } from '../../../../ui/business/PostEditorScreen';
