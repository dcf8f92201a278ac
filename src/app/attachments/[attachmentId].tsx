export { AttachmentFormScreen as default } from '@/features/attachments/attachment-form-screen';
