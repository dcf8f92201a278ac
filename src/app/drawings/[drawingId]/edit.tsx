export { EditDrawingScreen as default } from '@/features/drawings/edit-drawing-screen';
