export { NewTestScreen as default } from '../../../features/standing-test/finished-test-screen';
