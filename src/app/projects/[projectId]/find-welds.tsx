export { FindWeldsScreen as default } from '@/features/find-welds/find-welds-screen';
