import Check from 'lucide-react-native/icons/check';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LENGTHS, textLength } from '@rental/domain';
import { FormCell } from '../../components/forms/form';
import { formatNumber } from '../../i18n/format';
import { CellError, FieldGroup } from '../../ui/field-group';
import { Icon } from '../../ui/icon';
import { Cell, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { SectionProps } from './form-control';

function BodyCount({ control }: SectionProps) {
  const length = textLength(useWatch({ control, name: 'body' }));
  const { min, max } = LENGTHS.body;
  const fits = length >= min && length <= max;
  return (
    <Row gap="xs">
      {fits && <Icon glyph={Check} size={14} color="accent" />}
      <Text variant="caption" color={fits ? 'accent' : 'muted'}>
        {`${formatNumber(length)} / ${formatNumber(max)}`}
      </Text>
    </Row>
  );
}

export function StoryFields({ control, onTitleDone }: SectionProps & { onTitleDone: () => void }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name: ['title', 'body'] });
  const untitled = useWatch({ control, name: 'title' }) === '';
  return (
    <Stack gap="xs">
      <FieldGroup>
        <FormCell
          control={control}
          name="title"
          label={t('write.fields.title')}
          autoFocus={untitled}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={onTitleDone}
          style={{ fontWeight: '700' }}
        />
        <FormCell control={control} name="body" label={t('write.fields.body')} multiline />
      </FieldGroup>
      <Row wrap top style={{ rowGap: 0 }}>
        <Cell min={160}>
          <Text variant="caption" color="muted">
            {t('write.bodyHint', LENGTHS.body)}
          </Text>
        </Cell>
        <BodyCount control={control} />
      </Row>
      <CellError label={t('write.fields.title')} error={errors.title?.message} />
      <CellError label={t('write.fields.body')} error={errors.body?.message} />
    </Stack>
  );
}
