export { deleteMe } from './delete-account';
export { exportMyData } from './export';
