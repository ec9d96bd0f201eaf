import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Draft } from '../../data/drafts/draft';
import { isStored } from '../../data/drafts/drafts';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { TitleBar } from '../../ui/title-bar';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { useSystemBack } from '../../ui/use-system-back';
import { STEPS, type Step } from './steps';

const useStyles = themed((colors) => ({
  count: { flexShrink: 0, paddingHorizontal: SPACE.m },
  // Full targets around thin lines, which take little of the screen.
  steps: { marginTop: -SPACE.l, marginBottom: -SPACE.l },
  step: { flex: 1, minWidth: 0, outlineOffset: -SPACE.l },
  line: { height: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.accent },
}));

interface Props {
  draft: Draft;
  title: string;
  district: string;
  step: Step;
  onStep: (step: Step) => void;
}

export const StepBar = observer(function StepBar({ draft, title, district, step, onStep }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const current = STEPS.indexOf(step);
  const previous = STEPS[current - 1];
  const stepBack = previous && (() => onStep(previous));
  useSystemBack(stepBack);
  // Before a new address's first step comes the address.
  const closes = !previous && !draft.pin;
  return (
    <TitleBar
      plain
      title={title}
      detail={isStored(draft) ? t('write.draftSaved') : district}
      start={
        <IconButton
          label={t(closes ? 'common.close' : 'common.back')}
          icon={closes ? X : ArrowLeft}
          onPress={stepBack ?? (() => navigation.goBack())}
        />
      }
      below={
        <Column style={styles.steps}>
          <Row role="tablist" gap="xs">
            {STEPS.map((each, index) => (
              <Touch
                key={each}
                role="tab"
                label={t('write.step', { number: index + 1, name: t(`write.steps.${each}.name`) })}
                aria-selected={each === step}
                onPress={() => onStep(each)}
                style={styles.step}
              >
                <View style={[styles.line, index <= current && styles.reached]} />
              </Touch>
            ))}
          </Row>
        </Column>
      }
    >
      <Text variant="label" color="muted" style={styles.count} aria-live="polite">
        {`${current + 1} / ${STEPS.length}`}
      </Text>
    </TitleBar>
  );
});
