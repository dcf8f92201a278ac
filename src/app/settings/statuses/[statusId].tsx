export { StatusFormScreen as default } from '@/features/settings/status-form-screen';
