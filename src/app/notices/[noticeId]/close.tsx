export { ClosingScreen as default } from '@/features/notices/closing-screen';
