export { RiseCheckScreen } from '../../features/rise-check/rise-check-screen';
export { RiseResultScreen } from '../../features/rise-check/rise-result-screen';
