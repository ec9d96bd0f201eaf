export * from './actions';
export * from './cases';
export * from './merge';
export * from './notices';
export * from './reasons';
export * from './reports';
export * from './status';
