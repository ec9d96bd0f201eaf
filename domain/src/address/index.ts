export * from '../districts/by-name';
export * from './loosen';
export * from './names';
export * from './parse';
export * from './readings';
export * from './results';
export * from './typos';
export * from './words';
