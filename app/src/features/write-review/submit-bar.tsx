import { useTranslation } from 'react-i18next';
import type { FieldError } from '@rental/domain';
import { fieldMessage } from '../../components/actions/messages';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import type { SectionProps } from './form-control';
import { useChecked } from './use-checked';

/** Submit, and while it is disabled, why. */
export function SubmitBar({
  control,
  busy,
  onSubmit,
}: SectionProps & { busy: boolean; onSubmit: () => void }) {
  const { t } = useTranslation();
  const { errors = [] } = useChecked(control);
  const nameOf = ({ field }: FieldError) =>
    t([`write.fields.${field}`, `ratings.${field}.name`, `facts.${field.split('.')[1]}.name`], {
      defaultValue: field,
    });
  const wrong = errors.find(({ code }) => code !== 'required');

  return (
    <>
      {errors.length > 0 && (
        <Text variant="detail" color="muted" numberOfLines={3}>
          {wrong
            ? `${nameOf(wrong)}: ${fieldMessage(wrong)}`
            : t('write.missing', { fields: errors.map(nameOf).join(', ') })}
        </Text>
      )}
      <Button
        label={t('write.submit')}
        disabled={errors.length > 0}
        busy={busy}
        onPress={onSubmit}
      />
    </>
  );
}
