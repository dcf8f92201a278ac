export { PickScreen as default } from '@/features/sampling/pick-screen';
