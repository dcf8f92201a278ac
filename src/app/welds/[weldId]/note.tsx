export { NoteFormScreen as default } from '@/features/inspections/note-form-screen';
