export { InfoScreen } from '../../features/info/info-screen';
