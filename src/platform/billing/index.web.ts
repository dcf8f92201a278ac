export { localBilling as openBilling } from './local-billing';
