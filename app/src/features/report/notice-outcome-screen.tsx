import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NOTICE_OUTCOME_TEXTS, tidyReference } from '@rental/domain';
import { FormText } from '../../components/forms/form';
import { Loaded } from '../../components/loading/loaded';
import { failedWith } from '../../data/failure';
import { useApi } from '../../data/queries';
import { currentLocale } from '../../i18n';
import { formatAgo } from '../../i18n/format-time';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';

function Outcome({ reference }: { reference: string }) {
  const { t } = useTranslation();
  const query = useApi('getNotice', { reference }, { staleTime: 0 });
  if (failedWith(query.error, 'not_found', 'invalid_input'))
    return <Notice tone="warning">{t('notices.unknown')}</Notice>;
  return (
    <Loaded query={query}>
      {(notice) => (
        <Card title={notice.reference} gap="s">
          <Text>{NOTICE_OUTCOME_TEXTS[notice.outcome][currentLocale()]}</Text>
          <Text variant="detail" color="muted">
            {t('notices.sent', { when: formatAgo(notice.createdAt) })}
          </Text>
        </Card>
      )}
    </Loaded>
  );
}

export function NoticeOutcomeScreen({ route, navigation }: ScreenProps<'NoticeOutcome'>) {
  const { t } = useTranslation();
  const asked = route.params?.reference;
  const { control, handleSubmit, formState } = useForm({ defaultValues: { typed: asked ?? '' } });
  const lookUp = () =>
    void handleSubmit(({ typed }) => navigation.setParams({ reference: tidyReference(typed) }))();
  return (
    <ScrollScreen>
      <Card>
        <FormText
          control={control}
          name="typed"
          label={t('notices.reference')}
          hint={t('notices.referenceHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={lookUp}
        />
        <Button label={t('notices.ask')} onPress={lookUp} />
      </Card>
      <Stack aria-live="polite">
        {asked ? <Outcome key={formState.submitCount} reference={asked} /> : null}
      </Stack>
    </ScrollScreen>
  );
}
