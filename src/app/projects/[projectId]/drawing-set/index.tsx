export { SetScreen as default } from '@/features/drawing-sets/set-screen';
