import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RATING_NAMES } from '@rental/domain';
import { Card } from '../../ui/card';
import { StarInput } from '../../ui/stars';
import type { SectionProps } from './form-control';

export function RatingsSection({ control }: SectionProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('write.ratings')}>
      {RATING_NAMES.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <StarInput
              label={t(`ratings.${name}.name`)}
              hint={t(`ratings.${name}.about`)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </Card>
  );
}
