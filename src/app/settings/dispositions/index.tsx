export { DispositionsScreen as default } from '@/features/settings/dispositions-screen';
