import { useTranslation } from 'react-i18next';
import { LENGTHS } from '@rental/domain';
import { FormText } from '../../components/forms/form';
import { Card } from '../../ui/card';
import type { SectionProps } from './form-control';

export function StorySection({ control }: SectionProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('write.story')}>
      <FormText
        control={control}
        name="title"
        label={t('write.fields.title')}
        length={LENGTHS.title}
      />
      <FormText
        control={control}
        name="body"
        label={t('write.fields.body')}
        hint={t('write.bodyHint', LENGTHS.body)}
        length={LENGTHS.body}
        multiline
      />
    </Card>
  );
}
