export { ExaminationScreen as default } from '@/features/reports/examination-screen';
