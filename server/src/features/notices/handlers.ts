export { sendNotice } from './send-notice';
