import { Fragment } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RATING_NAMES, type RatingName } from '@rental/domain';
import { Card, Divider } from '../../ui/card';
import { CellError } from '../../ui/field-group';
import { Stack } from '../../ui/layout';
import { StarInput } from '../../ui/stars';
import type { SectionProps } from './form-control';

function Rating({ control, name }: SectionProps & { name: RatingName }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const label = t(`ratings.${name}.name`);
  return (
    <Stack gap="none">
      <StarInput
        large={name === 'overall'}
        label={label}
        hint={name === 'overall' ? undefined : t(`ratings.${name}.about`)}
        value={field.value}
        onChange={(stars) => {
          field.onChange(stars);
          field.onBlur();
        }}
      />
      <CellError label={label} error={fieldState.error?.message} />
    </Stack>
  );
}

export function RatingsStep({ control }: SectionProps) {
  return (
    <>
      <Card tone="paper">
        <Rating control={control} name="overall" />
      </Card>
      <Stack>
        {RATING_NAMES.filter((name) => name !== 'overall').map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <Rating control={control} name={name} />
          </Fragment>
        ))}
      </Stack>
    </>
  );
}
