export { ImportLogScreen as default } from '@/features/weld-log/import-log-screen';
