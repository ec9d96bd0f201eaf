import { useTranslation } from 'react-i18next';
import type { RankedNeighbourhood as Ranked, Size } from '@rental/domain';
import { answerText } from '../../components/facts/fact-texts';
import { PartScores } from '../../components/places/part-scores';
import type { FilterParams } from '../../data/filters';
import { formatMoney } from '../../i18n/format';
import { searchWith } from '../../routes';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ScoreRow } from '../../ui/list-row';
import { dotted, Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';

interface Props {
  item: Ranked;
  rank: number;
  size: Size;
  /** The search that it leads to, less the neighbourhood. */
  search: FilterParams;
}

export function RankedNeighbourhood({ item, rank, size, search }: Props) {
  const { t } = useTranslation();
  const { neighbourhood, reviewCount, early, typicalRent } = item;
  return (
    <Card gap="s" style={{ paddingTop: SPACE.s }}>
      <ScoreRow
        label={`${rank}. ${neighbourhood}`}
        detail={dotted(
          t('common.reviewCount', { count: reviewCount }),
          early && t('insights.early'),
        )}
        score={item.avgOverall}
        to={searchWith({ ...search, neighbourhood })}
      />
      <Row wrap accessible style={{ rowGap: 0 }}>
        {typicalRent !== null && <Text variant="heading">{formatMoney(typicalRent, 'TRY')}</Text>}
        <Text variant="detail" color="muted">
          {t(typicalRent === null ? 'rents.unknown' : 'rents.typicalOf', {
            size: answerText(size),
          })}
        </Text>
      </Row>
      <PartScores averages={item} />
    </Card>
  );
}
