import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTICE_OUTCOME_TEXTS, tidyReference } from '@rental/domain';
import { Loaded } from '../../components/loading/loaded';
import { failedWith } from '../../data/failure';
import { useApi } from '../../data/queries';
import { currentLocale } from '../../i18n';
import { formatAgo } from '../../i18n/format-time';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { TextField } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';

function ReferenceForm(props: { unknown: string; onAsk: (reference: string) => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(props.unknown);
  const ask = () => props.onAsk(tidyReference(typed));
  return (
    <Card>
      <TextField
        label={t('notices.reference')}
        hint={t('notices.referenceHint')}
        error={props.unknown ? t('notices.unknown') : undefined}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={ask}
      />
      <Button label={t('notices.ask')} disabled={!typed.trim()} onPress={ask} />
    </Card>
  );
}

/** Where a sent notice leads. The reference is in its URL, so a reload or a bookmark keeps it. */
export function NoticeOutcomeScreen({ route, navigation }: ScreenProps<'NoticeOutcome'>) {
  const { t } = useTranslation();
  const asked = route.params?.reference ?? '';
  const query = useApi('getNotice', { reference: asked }, { enabled: asked !== '', staleTime: 0 });
  if (!asked || failedWith(query.error, 'not_found', 'invalid_input'))
    return (
      <ScrollScreen>
        <ReferenceForm unknown={asked} onAsk={(reference) => navigation.setParams({ reference })} />
      </ScrollScreen>
    );

  return (
    <ScrollScreen>
      <Card>
        <Stack gap="none">
          <Text variant="label">{t('notices.reference')}</Text>
          <Text variant="title" selectable>
            {asked}
          </Text>
        </Stack>
        <Text variant="detail">{t('notices.keep')}</Text>
        <Stack gap="s" aria-live="polite">
          <Loaded query={query}>
            {({ outcome, createdAt }) => (
              <>
                <Notice icon={outcome === 'open' ? Clock : Scale}>
                  {NOTICE_OUTCOME_TEXTS[outcome][currentLocale()]}
                </Notice>
                <Text variant="detail" color="muted">
                  {t('notices.sent', { when: formatAgo(createdAt) })}
                </Text>
              </>
            )}
          </Loaded>
        </Stack>
        <Button label={t('report.done')} onPress={() => navigation.goBack()} />
      </Card>
    </ScrollScreen>
  );
}
