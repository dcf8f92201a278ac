export { WelderFormScreen as default } from '@/features/welders/welder-form-screen';
