export { getNotice } from './notice-outcomes';
export { sendNotice } from './send-notice';
