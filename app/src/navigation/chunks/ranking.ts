export { RankingScreen } from '../../features/ranking/ranking-screen';
