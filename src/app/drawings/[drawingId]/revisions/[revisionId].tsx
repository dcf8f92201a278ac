export { PastRevisionScreen as default } from '@/features/revisions/past-revision-screen';
