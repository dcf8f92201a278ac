import { reloadAppAsync } from 'expo';

/** Starts the app afresh, on the Projects list. */
export const restart = (): Promise<void> => reloadAppAsync('Recovering from an error');
