export { AttachmentsScreen as default } from '@/features/attachments/attachments-screen';
