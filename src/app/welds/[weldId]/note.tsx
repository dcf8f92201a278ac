export { NoteFormScreen as default } from '@/features/entries/note-form-screen';
