export { RevisionsScreen as default } from '@/features/revisions/revisions-screen';
