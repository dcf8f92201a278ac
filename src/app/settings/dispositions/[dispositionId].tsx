export { DispositionFormScreen as default } from '@/features/settings/disposition-form-screen';
