export { NewRevisionScreen as default } from '@/features/revisions/new-revision-screen';
