export { EditNoticeScreen as default } from '@/features/notices/notice-form-screen';
