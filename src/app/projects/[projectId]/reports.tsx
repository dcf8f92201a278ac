export { IssuedReportsScreen as default } from '@/features/reports/issued-reports-screen';
