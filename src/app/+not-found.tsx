export { NotFoundScreen as default } from '@/features/shell/absent-screen';
