export { WeldListScreen as default } from '@/features/weld-list/weld-list-screen';
