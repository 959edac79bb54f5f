export { HomeScreen as default } from '../../src/features/account/HomeScreen';
