export { RightsScreen } from '../../features/rights/rights-screen';
