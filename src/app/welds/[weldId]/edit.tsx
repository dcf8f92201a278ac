export { EditWeldScreen as default } from '@/features/welds/weld-form-screen';
