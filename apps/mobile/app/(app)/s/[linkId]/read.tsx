export { GuestReaderScreen as default } from '../../../../src/features/share/visitor/GuestReaderScreen';
