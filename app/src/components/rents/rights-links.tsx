import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import type { FactName } from '@rental/domain';
import { Button, ButtonRow } from '../../ui/button';
import { SPACE } from '../../ui/tokens';

const TOPICS = [
  ['deposit', 'deposit'],
  ['pressure', 'eviction'],
] as const;

/** Leads from the problems that tenants had to what the law says of them. */
export function RightsLinks({ problems }: { problems: { fact: FactName }[] }) {
  const { t } = useTranslation();
  const topics = TOPICS.filter(([name]) => problems.some(({ fact }) => fact === name));
  if (topics.length === 0) return null;
  return (
    <ButtonRow style={{ marginVertical: -SPACE.s }}>
      {topics.map(([, topic]) => (
        <Button
          key={topic}
          kind="plain"
          icon={Scale}
          label={t(`rents.rights.${topic}`)}
          to={{ screen: 'Rights', params: { topic } }}
        />
      ))}
    </ButtonRow>
  );
}
