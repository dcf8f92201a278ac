export { IntervalScreen as default } from '@/features/welders/interval-screen';
