export { CopyPinsScreen as default } from '@/features/drawings/copy-pins-screen';
