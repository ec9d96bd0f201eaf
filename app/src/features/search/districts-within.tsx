import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { levelBelow } from '@rental/domain';
import { filters } from '../../data/filters';
import { useApi } from '../../data/queries';
import { formatNumber } from '../../i18n/format';
import { searchWith } from '../../routes';
import { Chip } from '../../ui/chip';
import { FoldToggle } from '../../ui/fold';
import { Row, Stack } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { SPACE } from '../../ui/tokens';

const SHOWN_AT_FIRST = 6;

const styles = StyleSheet.create({
  section: { paddingTop: SPACE.s },
  // Folded links stay in the page, where a crawler finds them.
  folded: { display: 'none' },
});

/** Where the reviews are: links to the reviewed districts one level below the chosen one. */
export const DistrictsWithin = observer(function DistrictsWithin() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { district, query, narrowed } = filters;
  // The counts are of all reviews, so they would not fit a narrower list.
  const level = query || narrowed ? undefined : levelBelow(district);
  const counts = useApi('countDistrictReviews', district, { enabled: level !== undefined }).data;
  if (!level || !counts?.items.length) return null;

  const mostReviewedFirst = [...counts.items].sort((a, b) => b.reviewCount - a.reviewCount);
  return (
    <Stack gap="xs" style={styles.section}>
      <Heading>{t(`search.within.${level}`)}</Heading>
      <Row wrap style={{ rowGap: 0 }}>
        {mostReviewedFirst.map(({ name, reviewCount }, rank) => (
          <Chip
            key={name}
            tone="soft"
            label={`${name} (${formatNumber(reviewCount)})`}
            to={searchWith({ ...district, [level]: name })}
            style={!open && rank >= SHOWN_AT_FIRST && styles.folded}
          />
        ))}
        {counts.items.length > SHOWN_AT_FIRST && (
          <FoldToggle label={t('search.others')} open={open} onChange={setOpen} />
        )}
      </Row>
    </Stack>
  );
});
