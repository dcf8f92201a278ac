export { NotFoundScreen as default } from '@/app-kit/navigation/absent-screen';
