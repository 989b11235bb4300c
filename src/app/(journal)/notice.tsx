export { NoticeScreen as default } from '../../features/settings/notice-screen';
