export { ImportScreen as default } from '@/features/drawings/import-screen';
