export * from './actions';
export * from './merge';
export * from './notifications';
export * from './reasons';
export * from './reports';
export * from './status';
