export * from './ceilings';
export * from './price-index';
export * from './rise-check';
export * from './typical-rents';
