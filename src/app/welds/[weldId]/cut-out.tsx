export { CutOutScreen as default } from '@/features/cut-outs/cut-out-screen';
