import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { DISTRICT_LEVELS } from '@rental/domain';
import { filters } from '../../data/filters';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themed, useHasLargeText } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { LevelPicker } from '../districts/level-picker';

const useStyles = themed((colors) => ({
  frame: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  level: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACE.m, padding: SPACE.s },
  divided: { borderLeftWidth: 1, borderColor: colors.divider },
}));

/** The outline around the district bar, and on Search around the address box with it. */
export function BarFrame(props: ViewProps) {
  return <View style={useStyles().frame} {...props} />;
}

/** The three pickers in one line. The choice may stop at any of them. */
export const DistrictBar = observer(function DistrictBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { district } = filters;
  return (
    <Row gap="none" wrap={useHasLargeText()}>
      {DISTRICT_LEVELS.map((level) => (
        <LevelPicker
          key={level}
          optional
          level={level}
          value={district}
          onChange={(chosen) => filters.set({ district: chosen })}
        >
          {({ label, value = t('common.all'), disabled, onPress }) => (
            <Touch
              label={`${label}: ${value}`}
              disabled={disabled}
              onPress={onPress}
              style={[styles.level, level !== 'city' && styles.divided]}
            >
              <Text variant="caption" color="muted" numberOfLines={1}>
                {label}
              </Text>
              <Row spread gap="xs">
                <Text
                  variant={disabled ? 'detail' : 'label'}
                  color={disabled ? 'muted' : 'text'}
                  numberOfLines={1}
                >
                  {value}
                </Text>
                {!disabled && <Icon glyph={ChevronDown} size={14} />}
              </Row>
            </Touch>
          )}
        </LevelPicker>
      ))}
    </Row>
  );
});
