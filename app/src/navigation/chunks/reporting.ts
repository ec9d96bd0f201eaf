export { NoticeOutcomeScreen } from '../../features/report/notice-outcome-screen';
export { NoticeScreen } from '../../features/report/notice-screen';
export { ReportScreen } from '../../features/report/report-screen';
