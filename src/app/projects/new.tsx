export { NewProjectScreen as default } from '@/features/projects/project-form-screen';
