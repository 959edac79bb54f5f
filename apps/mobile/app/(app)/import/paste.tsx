export { PasteScreen as default } from '../../../src/features/import/paste/PasteScreen';
