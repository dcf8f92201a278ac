export { EditProjectScreen as default } from '@/features/projects/project-form-screen';
