export { EntryFormScreen as default } from '@/features/inspections/entry-form-screen';
