export { SignatureScreen as default } from '@/features/signatures/signature-screen';
