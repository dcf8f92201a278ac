export { AmendmentsScreen as default } from '@/features/reports/amendments-screen';
