export { IssuedReportScreen as default } from '@/features/reports/issued-report-screen';
