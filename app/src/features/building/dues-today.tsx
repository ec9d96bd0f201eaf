import { useTranslation } from 'react-i18next';
import type { BuildingCard, PublicReview } from '@rental/domain';
import { AdjustedNote, useTodaysMoney } from '../../components/facts/todays-money';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

interface Props extends Pick<BuildingCard, 'dues'> {
  reviews: PublicReview[] | undefined;
}

/** The building's dues in today's money, and how that and the reviews' figures were worked out. */
export function DuesToday({ dues, reviews = [] }: Props) {
  const { t } = useTranslation();
  const today = useTodaysMoney();
  const amount = today(dues);
  const rents = reviews.map(({ rentBand }) => rentBand && { amount: rentBand.high, ...rentBand });
  if (!amount && !rents.some((rent) => today(rent))) return null;
  return (
    <Stack gap="xs">
      {amount !== null && <Text variant="note">{t('building.duesToday', { amount })}</Text>}
      <AdjustedNote />
    </Stack>
  );
}
