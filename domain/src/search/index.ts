export * from './address-in';
export * from './listing';
export * from './match';
export * from './plan';
export * from './terms';
export * from './typos';
