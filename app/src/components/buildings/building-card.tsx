import Building from 'lucide-react-native/icons/building-2';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { commonestProblems, districtLabel, type BuildingCard as Pooled } from '@rental/domain';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { dotted, Text } from '../../ui/text';
import { RADIUS } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { FactChips } from '../facts/fact-chips';
import { BuildingScores } from './building-scores';
import { coverageText } from './building-texts';

const PROBLEMS_ON_CARD = 2;

/** A building or an estate in a list. */
export function BuildingCard({ building }: { building: Pooled }) {
  const { t } = useTranslation();
  const { id, kind, title, reviewCount, facts } = building;
  return (
    <Touch
      label={null}
      to={{ screen: 'Building', params: { id } }}
      style={{ borderRadius: RADIUS.card }}
    >
      <Card>
        <Row gap="m">
          <Icon glyph={Building} size={28} color="accent" />
          <Stack fill gap="none">
            <Text variant="cardTitle">{title}</Text>
            <Text variant="note" color="muted">
              {dotted(t(`building.kinds.${kind}`), districtLabel({ ...building, city: null }))}
            </Text>
            <Text variant="note" color="muted">
              {coverageText(building)}
            </Text>
          </Stack>
          <Icon glyph={ChevronRight} />
        </Row>
        {reviewCount > 0 && <BuildingScores size="small" building={building} />}
        <FactChips answers={commonestProblems(facts).slice(0, PROBLEMS_ON_CARD)} />
      </Card>
    </Touch>
  );
}
