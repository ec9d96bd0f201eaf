import { useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect } from 'react';
import { i18n } from '../i18n';
import { dotted } from './text';

/** How the server hears a screen's title, since it runs no effects. */
export const OnTitle = createContext<((title: string) => void) | null>(null);

/** For a screen whose title depends on what it shows. */
export function useTitle(title: string) {
  const navigation = useNavigation();
  use(OnTitle)?.(title);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}

/** As a browser's tab and a search result show it. */
export const documentTitle = (title: string | undefined) =>
  dotted(...new Set([title, i18n.t('common.appName')]));
