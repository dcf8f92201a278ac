export { EntryFormScreen as default } from '@/features/entries/entry-form-screen';
