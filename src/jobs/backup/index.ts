// Import backup code only from here, with `import()`. With a second entry point, the bundler would
// load the code that they share at launch.
export { exportRecords } from './export-records';
export { makeBackup } from './make-backup';
export { restoreBackup } from './restore-backup';
