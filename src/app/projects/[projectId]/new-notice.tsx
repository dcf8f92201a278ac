export { NewNoticeScreen as default } from '@/features/notices/notice-form-screen';
