export { DeletedScreen as default } from '@/features/deleted/deleted-screen';
