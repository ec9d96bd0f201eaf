import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { verdictOf, type Currency, type RiseAnswer } from '@rental/domain';
import { formatDay, formatMoney, formatPercent } from '../../i18n/format';
import { Card } from '../../ui/card';
import { Hero } from '../../ui/hero';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { dotted, Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { RADIUS, SPACE, type Color } from '../../ui/tokens';

interface Props {
  answer: RiseAnswer;
  currency: Currency;
}

const GLYPHS = { above: CircleAlert, within: CircleCheck, unasked: Info };

const useStyles = themed((colors) => ({
  bar: { alignItems: 'stretch', gap: 2, borderRadius: RADIUS.fact, overflow: 'hidden' },
  part: { maxWidth: '100%', paddingHorizontal: SPACE.s, paddingVertical: 6 },
  before: { backgroundColor: colors.divider },
  rise: { backgroundColor: colors.accent },
  excess: { backgroundColor: colors.problem },
}));

function Amount({
  label,
  percent,
  value,
  color,
}: {
  label: string;
  percent: number;
  value: string;
  color: Color;
}) {
  return (
    <Stack gap="none" accessible>
      <Text variant="detail" color="muted">
        {dotted(label, percent >= 0 && formatPercent(percent))}
      </Text>
      <Text variant="title" color={color}>
        {value}
      </Text>
    </Stack>
  );
}

/** The old rent, the rise and the excess. Each takes room for its word, and then its share. */
function Bar({ answer: { rentBefore, renewal, demand }, currency }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const parts = [
    { name: 'before', size: rentBefore },
    { name: 'rise', size: renewal.maxRent - rentBefore },
    { name: 'excess', size: demand?.monthly ?? 0 },
  ] as const;
  return (
    <Row wrap style={styles.bar}>
      {parts
        .filter(({ size }) => size > 0)
        .map(({ name, size }) => (
          <View key={name} style={[styles.part, styles[name], { flexGrow: size }]}>
            <Text
              variant="fact"
              color={name === 'before' ? 'text' : 'onAccent'}
              center={name !== 'before'}
            >
              {t(`rise.bar.${name}`, { rent: formatMoney(rentBefore, currency) })}
            </Text>
          </View>
        ))}
    </Row>
  );
}

/** The answer at a glance. An estimate has words of its own, which never call it the ceiling. */
export function Verdict({ answer, currency }: Props) {
  const { t } = useTranslation();
  const { renewal, demand, estimated } = answer;
  const verdict = verdictOf(answer);
  const kind = estimated ? 'estimate' : 'ceiling';
  const color = verdict === 'above' || estimated ? 'warning' : 'muted';
  const money = (amount = 0) => formatMoney(estimated ? Math.round(amount) : amount, currency);
  const values = {
    date: formatDay(renewal.date),
    rent: money(renewal.maxRent),
    monthly: money(demand?.monthly),
    yearly: money(demand?.yearly),
  };
  return (
    <Hero
      wide
      above={
        <Row gap="xs">
          <Icon glyph={GLYPHS[verdict]} size={16} color={color} />
          <Text variant="label" color={color}>
            {t(`rise.${kind}.${verdict}.status`, values)}
          </Text>
        </Row>
      }
      title={t(`rise.${kind}.${verdict}.title`, values)}
      lead={t(`rise.${kind}.${verdict}.lead`, values)}
      overlap={
        <Card tone="raised">
          <Row wrap spread>
            <Amount
              label={t(`rise.${kind}.name`)}
              percent={renewal.percent}
              value={values.rent}
              color="accent"
            />
            {demand && (
              <Amount
                label={t('rise.asked')}
                percent={demand.percent}
                value={formatMoney(demand.rent, currency)}
                color={verdict === 'above' ? 'problem' : 'text'}
              />
            )}
          </Row>
          <Bar answer={answer} currency={currency} />
        </Card>
      }
    />
  );
}
