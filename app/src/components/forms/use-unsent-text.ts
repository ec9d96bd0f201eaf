import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askBeforeUnloading } from '../../platform/unloading';
import { confirm } from '../../ui/confirm';

/** Asks before a screen with typed text is left. Gives the way to leave once the text is sent. */
export function useUnsentText(typed: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sent = useRef(false);

  async function leaveIfWanted(action: NavigationAction) {
    const question = {
      title: t('community.discardTitle'),
      body: t('community.discardBody'),
      yes: t('community.discard'),
      no: t('community.keepWriting'),
      risky: true,
    };
    if (sent.current || (await confirm(question))) navigation.dispatch(action);
  }
  usePreventRemove(typed, ({ data }) => void leaveIfWanted(data.action));
  useEffect(() => (typed ? askBeforeUnloading() : undefined), [typed]);

  return function leave(go = () => navigation.goBack()) {
    sent.current = true;
    go();
  };
}
