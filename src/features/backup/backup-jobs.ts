// One door for both, loaded on first use: with two, the bundler loads what they share at launch.
export { makeBackup } from './make-backup';
export { restoreBackup } from './restore-backup';
