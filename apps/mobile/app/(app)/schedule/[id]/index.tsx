export { EditorScreen as default } from '../../../../src/features/editor/EditorScreen';
