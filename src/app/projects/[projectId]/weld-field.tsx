export { OwnFieldFormScreen as default } from '@/features/weld-fields/own-field-form-screen';
