export { LinkScreen as default } from '../../../../src/features/share/visitor/LinkScreen';
