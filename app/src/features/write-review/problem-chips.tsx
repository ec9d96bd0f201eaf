import Bug from 'lucide-react-native/icons/bug';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import KeyRound from 'lucide-react-native/icons/key-round';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wrench from 'lucide-react-native/icons/wrench';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FactName } from '@rental/domain';
import { factName } from '../../components/facts/fact-texts';
import { Chip } from '../../ui/chip';
import type { Glyph } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { SectionProps } from './form-control';

const ICONS: Partial<Record<FactName, Glyph>> = {
  damp: Droplets,
  noise: Volume2,
  pests: Bug,
  liftTrouble: Wrench,
  pressure: DoorOpen,
  riseAboveCeiling: TrendingUp,
  keyMoney: KeyRound,
};

export interface AnswerProps extends SectionProps {
  /** A blank answer takes one back. */
  onAnswer: (fact: FactName, answer: string) => void;
}

/** An unticked problem counts as no only beside a tick, which shows that the question was read. */
export function ProblemChips({
  control,
  problems,
  onAnswer,
}: AnswerProps & { problems: FactName[] }) {
  const { t } = useTranslation();
  const answers = useWatch({ control, name: problems.map((name) => `facts.${name}` as const) });
  const ticked = problems.filter((_name, index) => answers[index] === 'yes');
  const hadNone = answers.every((answer) => answer === 'no');

  function answerAll(had: FactName[], answered = had.length > 0) {
    for (const name of problems) onAnswer(name, had.includes(name) ? 'yes' : answered ? 'no' : '');
  }
  const toggle = (toggled: FactName) =>
    answerAll(problems.filter((name) => ticked.includes(name) !== (name === toggled)));

  return (
    <Stack gap="xs">
      <Text variant="cardTitle">{t('write.problems')}</Text>
      <Row wrap role="group" aria-label={t('write.problems')} style={{ rowGap: 0 }}>
        {problems.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={factName(name)}
            icon={ICONS[name]}
            selected={ticked.includes(name)}
            onPress={() => toggle(name)}
          />
        ))}
        <Chip
          role="checkbox"
          label={t('write.noProblems')}
          selected={hadNone}
          onPress={() => answerAll([], !hadNone)}
        />
      </Row>
    </Stack>
  );
}
