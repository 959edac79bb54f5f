export { RunScreen as default } from '../../../src/features/run/RunScreen';
