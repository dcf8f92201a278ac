export { WeldScreen as default } from '@/features/weld-detail/weld-screen';
