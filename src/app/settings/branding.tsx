export { BrandingScreen as default } from '@/features/settings/branding-screen';
