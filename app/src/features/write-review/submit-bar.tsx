import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fieldMessage } from '../../components/actions/messages';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { isStrayTap } from '../../ui/stray-tap';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import type { SectionProps } from './form-control';
import { fieldName, stepOf, STEPS, type Step } from './steps';
import { useChecked } from './use-checked';

interface Props extends SectionProps {
  busy: boolean;
  onSubmit: () => void;
  onMissing: (step: Step) => void;
}

/** Submit. While it is disabled it says why, and a tap leads there. */
export function SubmitBar({ control, busy, onSubmit, onMissing }: Props) {
  const { t } = useTranslation();
  const { errors = [] } = useChecked(control);
  const inOrder = STEPS.flatMap((step) => errors.filter(({ field }) => stepOf(field) === step));
  const first = inOrder.find(({ code }) => code !== 'required') ?? inOrder[0];
  const lead = () => first && onMissing(stepOf(first.field));
  const why =
    first?.code === 'required'
      ? t('write.missing', { fields: inOrder.map(({ field }) => fieldName(field)).join(', ') })
      : first && `${fieldName(first.field)}: ${fieldMessage(first)}`;

  return (
    <>
      {why !== undefined && (
        <Touch label={why} onPress={lead} style={{ marginVertical: -SPACE.s }}>
          <Row spread>
            <Text variant="detail" color="accent" numberOfLines={2}>
              {why}
            </Text>
            <Icon glyph={ChevronRight} size={18} color="accent" />
          </Row>
        </Touch>
      )}
      <View>
        <Button
          label={t('write.submit')}
          disabled={first !== undefined}
          busy={busy}
          onPress={onSubmit}
        />
        {first && (
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => !isStrayTap(event) && lead()}
          />
        )}
      </View>
    </>
  );
}
