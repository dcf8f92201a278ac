import { Directory, Paths } from 'expo-file-system';

export const storeFolder = (): Directory => new Directory(Paths.document, 'files');

/** In the store's folder, for files that exist only to be shared. Each launch clears it. */
export const TEMPORARY_FOLDER = 'outgoing';
