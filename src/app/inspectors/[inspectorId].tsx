export { EditInspectorScreen as default } from '@/features/inspectors/inspector-form-screen';
