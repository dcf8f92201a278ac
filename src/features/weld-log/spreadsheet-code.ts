// Loaded on demand, as one piece, since it brings the spreadsheet libraries with it.
export { exportLog } from '@/exchange/weld-log/export/export-log';
export { LogImport } from './log-import';
