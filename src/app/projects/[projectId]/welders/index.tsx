export { WeldersScreen as default } from '@/features/welders/welders-screen';
