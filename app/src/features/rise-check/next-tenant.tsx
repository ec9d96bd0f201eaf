import { useTranslation } from 'react-i18next';
import { monthOf, verdictOf } from '@rental/domain';
import { carryTenancy } from '../../data/carried-tenancy';
import { formatNumber } from '../../i18n/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Beside, Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import type { Answered } from './answered';

function carry({ question: { start, rent, rentIs, years, currency }, answer }: Answered) {
  const typed = formatNumber(rent);
  const certain = !answer.estimated && !answer.unlessMerchant && !answer.afterFiveYears;
  carryTenancy({
    tenancyStart: monthOf(start),
    currency,
    ...((rentIs === 'current' || years === 1) && { rent: typed }),
    facts: {
      ...(rentIs === 'first' && { firstRent: typed }),
      ...(certain && verdictOf(answer) === 'above' && { riseAboveCeiling: 'yes' }),
    },
  });
}

export function NextTenant(answered: Answered) {
  const { t } = useTranslation();
  return (
    <Card tone="lamp">
      <Beside
        end={
          <Button
            kind="lamp"
            label={t('rise.next.action')}
            to={{ screen: 'Tabs', params: { screen: 'Add' } }}
            onPress={() => carry(answered)}
          />
        }
      >
        <Stack gap="none">
          <Heading variant="cardTitle">{t('rise.next.title')}</Heading>
          <Text variant="detail" color="warning">
            {t('rise.next.detail')}
          </Text>
        </Stack>
      </Beside>
    </Card>
  );
}
