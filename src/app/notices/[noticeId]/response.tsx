export { ResponseScreen as default } from '@/features/notices/response-screen';
