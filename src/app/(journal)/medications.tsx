export { MedicationsScreen as default } from '../../features/settings/medications-screen';
