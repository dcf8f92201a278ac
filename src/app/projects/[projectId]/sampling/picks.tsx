export { PicksScreen as default } from '@/features/picks/picks-screen';
