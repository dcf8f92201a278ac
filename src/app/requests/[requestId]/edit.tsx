export { EditRequestScreen as default } from '@/features/requests/edit-request-screen';
