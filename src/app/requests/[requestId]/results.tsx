export { ResultsScreen as default } from '@/features/requests/results-screen';
