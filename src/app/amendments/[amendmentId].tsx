export { ReasonScreen as default } from '@/features/reports/reason-screen';
