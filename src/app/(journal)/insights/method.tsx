export { MethodScreen as default } from '../../../features/insights/method-screen';
