// One door for all, loaded on first use: with two, the bundler loads what they share at launch.
export { exportRecords } from './export-records';
export { makeBackup } from './make-backup';
export { restoreBackup } from './restore-backup';
