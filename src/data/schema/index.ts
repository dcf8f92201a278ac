export * from './projects';
export * from './drawings';
export * from './settings';
export * from './welds';
export * from './entries';
export * from './reports';
export * from './device';
export * from './file-columns';
