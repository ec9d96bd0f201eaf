// Metro's loader of chunks and Fast Refresh, for `npm run dev`. The build drops it.
import 'expo';
import './src/platform/start-up';
import { createElement } from 'react';
import { App } from './src/app';
import { backendPorts } from './src/data/backend-ports';
import { loadTexts } from './src/i18n';
import { chunkOf } from './src/navigation/screens';
import { mountInPage } from './src/platform/mount-in-page';
import { servedPage } from './src/platform/served-page';

void Promise.all([loadTexts(), servedPage && chunkOf(servedPage.screen)?.load()]).then(() =>
  mountInPage(createElement(App, { ports: backendPorts })),
);
