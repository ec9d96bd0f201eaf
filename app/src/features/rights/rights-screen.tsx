import { useTranslation } from 'react-i18next';
import { RiseCheckBanner } from '../../components/rents/invites';
import { currentLocale } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { rights, RIGHTS_AS_OF } from '../../i18n/pages/rights';
import { RIGHTS_TOPICS, type RightsTopic, type ScreenProps } from '../../routes';
import { Card, SectionHeading } from '../../ui/card';
import { Hero } from '../../ui/hero';
import { Stack } from '../../ui/layout';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TitleBar } from '../../ui/title-bar';

function Topic({ topic }: { topic: RightsTopic }) {
  const { heading, points } = rights[currentLocale()].topics[topic];
  return (
    <Card title={heading}>
      {points.map(([fact, source]) => (
        <Stack key={fact} gap="none">
          <Text selectable>{fact}</Text>
          <Text variant="fact" color="muted">
            {source}
          </Text>
        </Stack>
      ))}
      {topic === 'rise' && <RiseCheckBanner />}
    </Card>
  );
}

/** One page. The part that a link names comes first, so that it needs no scrolling to. */
export function RightsScreen({ route }: ScreenProps<'Rights'>) {
  const { t } = useTranslation();
  const { lead, asOf, others } = rights[currentLocale()];
  const named = RIGHTS_TOPICS.find((topic) => topic === route.params?.topic);
  return (
    <ScrollScreen
      bar={<TitleBar />}
      hero={<Hero scene="corner" title={t('rise.rights')} lead={lead} />}
    >
      {named && (
        <>
          <Topic topic={named} />
          <SectionHeading title={others} />
        </>
      )}
      {RIGHTS_TOPICS.filter((topic) => topic !== named).map((topic) => (
        <Topic key={topic} topic={topic} />
      ))}
      <Text variant="note" color="muted">
        {asOf(formatDay(RIGHTS_AS_OF))}
      </Text>
    </ScrollScreen>
  );
}
