export { WeldListScreen as default } from '@/features/welds/weld-list-screen';
