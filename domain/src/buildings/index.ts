export * from './group';
export * from './identify';
