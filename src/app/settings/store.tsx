export { SimulatedStoreScreen as default } from '@/features/settings/simulated-store-route';
