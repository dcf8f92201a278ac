export { BulkEntryScreen as default } from '@/features/inspections/bulk-entry-screen';
