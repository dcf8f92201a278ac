export { PickListScreen as default } from '@/features/settings/pick-list-screens';
