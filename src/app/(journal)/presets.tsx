export { PresetsScreen as default } from '../../features/settings/presets-screen';
