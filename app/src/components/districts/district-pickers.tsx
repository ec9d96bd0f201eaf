import { useTranslation } from 'react-i18next';
import { DISTRICT_LEVELS, type District, type DistrictLevel } from '@rental/domain';
import { PickerField } from '../../ui/field';
import { Cell, Row } from '../../ui/layout';
import { LevelPicker } from './level-picker';

interface Props {
  value: Partial<District>;
  onChange: (district: Partial<District>) => void;
  errors?: Partial<Record<DistrictLevel, string>>;
}

/** A form's fields for city, county and neighbourhood. */
export function DistrictPickers({ errors, ...district }: Props) {
  const { t } = useTranslation();
  return (
    <Row wrap top>
      {DISTRICT_LEVELS.map((level) => (
        <Cell key={level} min={140}>
          <LevelPicker level={level} {...district}>
            {(control) => (
              <PickerField
                {...control}
                placeholder={t('common.choose')}
                error={control.disabled ? undefined : errors?.[level]}
              />
            )}
          </LevelPicker>
        </Cell>
      ))}
    </Row>
  );
}
