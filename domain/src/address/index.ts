export * from './names';
export * from './parse';
export * from './results';
export * from './words';
