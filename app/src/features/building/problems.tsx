import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { commonestProblems, type FactCount } from '@rental/domain';
import { FactCounts } from '../../components/facts/fact-counts';
import { Button } from '../../ui/button';
import { SectionHeading } from '../../ui/card';

const PROBLEMS_AT_FIRST = 3;

export function Problems({ facts }: { facts: FactCount[] }) {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  if (facts.length === 0) return null;
  const commonest = commonestProblems(facts).slice(0, PROBLEMS_AT_FIRST);
  const first = commonest.length > 0 ? commonest : facts;
  return (
    <>
      <SectionHeading title={t(commonest.length > 0 ? 'building.problems' : 'building.noProblems')}>
        {first.length < facts.length && (
          <Button
            kind="plain"
            label={t(all ? 'building.fewer' : 'common.all')}
            spoken={all ? undefined : t('building.allFacts')}
            onPress={() => setAll(!all)}
          />
        )}
      </SectionHeading>
      <FactCounts counts={all ? facts : first} />
    </>
  );
}
