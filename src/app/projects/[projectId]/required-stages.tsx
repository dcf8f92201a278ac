export { RequiredStagesScreen as default } from '@/features/required-stages/required-stages-screen';
