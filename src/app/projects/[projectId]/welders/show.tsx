export { WelderScreen as default } from '@/features/welders/welder-screen';
