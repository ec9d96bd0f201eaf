import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { publishMonths, type OwnReview } from '@rental/domain';
import { rentText } from '../../components/facts/fact-texts';
import { rentOf, stillAhead } from '../../data/drafts/review-form';
import { formatMonth } from '../../i18n/format';
import { Button } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Cell, Row, Stack } from '../../ui/layout';
import { MonthSheet } from '../../ui/month-sheet';
import { Heading, Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import type { SectionProps } from './form-control';

interface Props extends SectionProps {
  review?: OwnReview;
  onChooseMonth: () => void;
}

export function WhoSeesWhat({ control, review, onChooseMonth }: Props) {
  const { t } = useTranslation();
  const [start, end, typed, currency, chosen] = useWatch({
    control,
    name: ['tenancyStart', 'tenancyEnd', 'rent', 'currency', 'publishMonth'],
  });
  const month = stillAhead(chosen);
  const rent = rentOf({ rent: typed, currency });
  const band = rent?.rent ? ` (${rentText({ amount: rent.rent, currency: rent.currency })})` : '';
  // A month left in an older draft must stay within reach, so that it can be cleared.
  const canWait = !review || review.status === 'pending' || month !== null;
  const when = month ? formatMonth(month) : t('write.now');

  function risk() {
    if (month) return 'waiting';
    if (!canWait) return 'guess';
    return start !== null && end === null ? 'current' : 'former';
  }
  const lines = [
    ['everyone', Eye],
    ['nobody', Lock],
    [risk(), Info],
  ] as const;

  return (
    <Card tone="paper" gap="s" style={canWait && { paddingBottom: SPACE.xs }}>
      <Heading level={3}>{t('write.sees.title')}</Heading>
      {lines.map(([line, glyph]) => (
        <Row key={line} top gap="m">
          <Icon glyph={glyph} size={18} color="accent" />
          <Text variant="detail">
            <Text variant="label">{t(`write.sees.${line}.who`)}</Text>{' '}
            {t(`write.sees.${line}.what`, { band })}
          </Text>
        </Row>
      ))}
      {canWait && (
        <Stack gap="none">
          <Divider />
          <Row wrap gap="m" style={{ rowGap: 0 }}>
            <Icon glyph={CalendarClock} size={18} color="accent" />
            <Cell min={96}>
              <Text variant="label">{t('write.fields.publishMonth')}</Text>
            </Cell>
            <Button
              kind="plain"
              label={when}
              spoken={`${t('write.fields.publishMonth')}: ${when}`}
              endIcon={ChevronDown}
              onPress={onChooseMonth}
            />
          </Row>
        </Stack>
      )}
    </Card>
  );
}

export function PublishMonthSheet({ control, onClose }: SectionProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'publishMonth' });
  return (
    <MonthSheet
      label={t('write.fields.publishMonth')}
      noneLabel={t('write.now')}
      {...publishMonths(new Date())}
      value={field.value}
      onChange={field.onChange}
      onClose={onClose}
    />
  );
}
