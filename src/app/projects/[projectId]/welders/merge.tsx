export { MergeScreen as default } from '@/features/welders/merge-screen';
