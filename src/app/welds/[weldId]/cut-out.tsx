export { CutOutScreen as default } from '@/features/welds/cut-out-screen';
