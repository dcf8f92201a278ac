export { InspectorsScreen as default } from '@/features/inspectors/inspectors-screen';
