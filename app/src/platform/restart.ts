export { reloadAppAsync as restart } from 'expo';
