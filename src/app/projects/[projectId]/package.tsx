export { PackageScreen as default } from '@/features/package/package-screen';
