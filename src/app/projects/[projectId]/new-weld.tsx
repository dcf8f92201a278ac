export { NewWeldScreen as default } from '@/features/welds/weld-form-screen';
