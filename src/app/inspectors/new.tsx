export { NewInspectorScreen as default } from '@/features/inspectors/inspector-form-screen';
