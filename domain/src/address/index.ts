export * from '../districts/by-name';
export * from './names';
export * from './parse';
export * from './paste';
export * from './results';
export * from './tidy';
export * from './words';
