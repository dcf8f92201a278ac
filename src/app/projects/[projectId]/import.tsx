export { ImportScreen as default } from '@/features/drawing-import/import-screen';
