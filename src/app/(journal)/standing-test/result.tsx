export { ResultScreen as default } from '../../../features/standing-test/result-screen';
