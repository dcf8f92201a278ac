export { DailyScreen as default } from '@/features/reports/daily-screen';
