export { SymptomsScreen as default } from '../../features/settings/symptoms-screen';
