export * from './group';
export * from './identify';
export * from './pool';
export * from './sought';
