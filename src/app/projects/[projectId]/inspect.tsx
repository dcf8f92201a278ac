export { BulkEntryScreen as default } from '@/features/entries/bulk-entry-screen';
