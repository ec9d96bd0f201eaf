export * from './contact';
export * from './licences';
export * from './privacy';
export * from './rules';
export * from './scores';
