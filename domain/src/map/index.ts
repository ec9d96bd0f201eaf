export * from './grid';
export * from './markers';
export * from './stray-pin';
export * from './viewport';
export * from './parse-point';
