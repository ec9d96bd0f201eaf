import './src/platform/start-up';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app';
import { backendPorts } from './src/data/backend-ports';
import './src/i18n/every-language';

registerRootComponent(() => createElement(App, { ports: backendPorts }));
