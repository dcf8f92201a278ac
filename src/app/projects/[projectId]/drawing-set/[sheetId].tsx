export { IncomingSheetScreen as default } from '@/features/drawing-sets/incoming-sheet-screen';
