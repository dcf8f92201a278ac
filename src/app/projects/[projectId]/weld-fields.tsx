export { OwnFieldsScreen as default } from '@/features/weld-fields/own-fields-screen';
