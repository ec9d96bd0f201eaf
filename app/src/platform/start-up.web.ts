import { onlineManager } from '@tanstack/react-query';
import { enableScreens } from 'react-native-screens';
import { SECOND } from '@rental/domain';

// Takes inactive tabs out of the page, so that the keyboard cannot reach them.
enableScreens();

onlineManager.setOnline(navigator.onLine);

/** The worker downloads the other screens, which must not compete with the first. */
const FIRST_SCREEN_HEAD_START = 3 * SECOND;

// Browsers offer no worker to a page on plain http, unless it is on this computer.
if (!__DEV__ && 'serviceWorker' in navigator) {
  const register = () => navigator.serviceWorker.register('/service-worker.js');
  setTimeout(() => void register().catch(() => undefined), FIRST_SCREEN_HEAD_START);
}
