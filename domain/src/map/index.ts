export * from './grid';
export * from './markers';
export * from './open-free-map';
export * from './parse-point';
export * from './stray-pin';
export * from './viewport';
