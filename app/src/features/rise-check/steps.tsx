import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { renewalDate } from '@rental/domain';
import { formatDay, formatMoney, formatMonth, formatPercent } from '../../i18n/format';
import { SectionHeading } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { dotted, Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import type { Answered } from './answered';

const useStyles = themed((colors) => ({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center', top: 6 },
  dot: {
    width: SPACE.m,
    height: SPACE.m,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  reached: { backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.accent },
  words: { paddingBottom: SPACE.s },
}));

function Step({
  date,
  rent,
  detail,
  last,
}: {
  date: string;
  rent: string;
  detail: string;
  last?: boolean;
}) {
  const styles = useStyles();
  return (
    <Row role="listitem" accessible gap="m" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, last && styles.reached]} />
        {!last && <View style={styles.line} />}
      </View>
      <Stack fill gap="none" style={styles.words}>
        <Row wrap spread style={{ rowGap: 0 }}>
          <Text bold={last}>{date}</Text>
          <Text bold={last} color={last ? 'accent' : 'text'}>
            {rent}
          </Text>
        </Row>
        <Text variant="note" color="muted">
          {detail}
        </Text>
      </Stack>
    </Row>
  );
}

/** Each renewal from the rent that was given, with its rate and where that comes from. */
export function Steps({ question, answer }: Answered) {
  const { t } = useTranslation();
  const { start, years, rent, rentIs, currency } = question;
  const { steps, renewal } = answer;
  return (
    <Stack gap="s">
      <SectionHeading title={t('rise.steps')} />
      <View role="list">
        <Step
          date={formatDay(renewalDate(start, years - steps.length))}
          rent={formatMoney(rent, currency)}
          detail={t(`rise.form.rent.${rentIs === 'first' ? 'first' : 'before'}`)}
        />
        {steps.map((step) => (
          <Step
            key={step.date}
            date={formatDay(step.date)}
            rent={formatMoney(step.maxRent, currency)}
            detail={dotted(
              formatPercent(step.percent),
              t(`rise.sources.${step.source}`, {
                month: 'month' in step ? formatMonth(step.month) : '',
              }),
              step.courtMayReset && t('rise.mayReset'),
            )}
            last={step === renewal}
          />
        ))}
      </View>
      <Text variant="note" color="muted">
        {t('rise.notes.law')}
      </Text>
    </Stack>
  );
}
