export { DirectoryEditorScreen as default } from '../../../ui/emergency/editor/DirectoryEditorScreen';
