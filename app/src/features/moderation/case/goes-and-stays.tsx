import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTexts } from '../use-texts';

interface Side {
  title: string;
  detail: string;
}

interface Props {
  goes: Side;
  stays: Side;
  metres: number;
  onSwap: () => void;
}

/** Two places, or two buildings, that are about to become one. */
export function GoesAndStays({ metres, onSwap, ...sides }: Props) {
  const t = useTexts();
  const side = (fate: keyof typeof sides) => (
    <Card gap="xs" tone="paper">
      <Text variant="label" color={fate === 'goes' ? 'danger' : 'accent'}>
        {t(`place.${fate}`)}
      </Text>
      <Text variant="cardTitle">{sides[fate].title}</Text>
      <Text variant="detail" color="muted">
        {sides[fate].detail}
      </Text>
    </Card>
  );
  return (
    <Stack gap="none">
      {side('goes')}
      <Row wrap spread>
        <Text variant="detail" color="muted">
          {t('place.away', { metres: Math.round(metres) })}
        </Text>
        <Button kind="plain" icon={ArrowDownUp} label={t('place.swap')} onPress={onSwap} />
      </Row>
      {side('stays')}
    </Stack>
  );
}
