export { StandingTestScreen as default } from '../../../features/standing-test/standing-test-screen';
