export { CreateScreen as default } from '../../src/features/create/CreateScreen';
