export * from './patterns';
export * from './wording';
