export { PickListsScreen as default } from '@/features/settings/pick-list-screens';
