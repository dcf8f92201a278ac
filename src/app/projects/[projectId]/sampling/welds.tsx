export { CountedWeldsScreen as default } from '@/features/sampling/counted-welds-screen';
