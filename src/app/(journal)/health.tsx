export { HealthScreen as default } from '../../features/settings/health-screen';
