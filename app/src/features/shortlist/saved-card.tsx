import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureMessage } from '../../components/actions/messages';
import { SaveButton } from '../../components/places/save-button';
import { failedWith } from '../../data/failure';
import type { SavedKind } from '../../data/shortlist';
import { Card } from '../../ui/card';
import { Cell, Row } from '../../ui/layout';
import { Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';

interface Saved {
  kind: SavedKind;
  id: string;
}

/** `children` go beside the bookmark. */
export function SavedCard({
  link,
  children,
  ...saved
}: Saved & { link?: ReactNode; children: ReactNode }) {
  return (
    <Card gap="none" style={{ paddingVertical: SPACE.xs }}>
      {link}
      <Row wrap>
        <Cell min={120}>{children}</Cell>
        <SaveButton {...saved} />
      </Row>
    </Card>
  );
}

export function Unloaded({ error, ...saved }: Saved & { error: unknown }) {
  const { t } = useTranslation();
  if (!error) return <Skeleton cards={1} />;
  return (
    <SavedCard {...saved}>
      <Text color="muted">
        {failedWith(error, 'not_found') ? t('shortlist.gone') : failureMessage(error)}
      </Text>
    </SavedCard>
  );
}
