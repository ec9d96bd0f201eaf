import '@expo/metro-runtime';
import './src/platform/start-up';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './src/app';
import { backendPorts } from './src/data/backend-ports';
import { loadTexts } from './src/i18n';

const root = document.getElementById('root') as HTMLElement;

void loadTexts().then(() => createRoot(root).render(createElement(App, { ports: backendPorts })));
