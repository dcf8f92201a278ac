export { SamplingScreen as default } from '@/features/sampling/sampling-screen';
