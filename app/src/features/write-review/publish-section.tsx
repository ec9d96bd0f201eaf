import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { publishMonths } from '@rental/domain';
import { Card } from '../../ui/card';
import { MonthField } from '../../ui/month-field';
import { Notice } from '../../ui/notice';
import type { SectionProps } from './form-control';

export function PublishSection({ control }: SectionProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'publishMonth' });
  const [start, end] = useWatch({ control, name: ['tenancyStart', 'tenancyEnd'] });
  return (
    <Card title={t('insights.form.when')}>
      {start !== null && end === null && !field.value && (
        <Notice>{t('insights.form.suggestion')}</Notice>
      )}
      <MonthField
        label={t('insights.form.publish')}
        noneLabel={t('insights.form.now')}
        {...publishMonths(new Date())}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {field.value ? <Notice tone="warning">{t('insights.form.later')}</Notice> : null}
    </Card>
  );
}
