export { SamplingRulesScreen as default } from '@/features/sampling/sampling-rules-screen';
