export { EditWeldsScreen as default } from '@/features/welds/edit-welds-screen';
