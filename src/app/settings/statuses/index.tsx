export { StatusesScreen as default } from '@/features/settings/statuses-screen';
