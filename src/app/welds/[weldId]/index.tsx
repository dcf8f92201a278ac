export { WeldScreen as default } from '@/features/welds/weld-screen';
