export { EditTestScreen as default } from '../../../features/standing-test/finished-test-screen';
