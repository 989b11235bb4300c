export { ComparedScreen as default } from '../../../features/insights/compared-screen';
