export { MergeScreen as default } from '@/features/merge/merge-screen';
