// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

// NetInfo would probe an address of Google's. Our own requests tell whether the server is there.
configure({ reachabilityShouldRun: () => false });
addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
