import FileText from 'lucide-react-native/icons/file-text';
import { createContext, use, useState } from 'react';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Cell, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTexts } from '../use-texts';
import { ProofViewer, type ProofSource } from './proof-viewer';

/**
 * In the Proofs queue, the first proof takes a tap and the following ones open by themselves.
 * Were the first automatic too, a file that hangs the viewer could never be rejected.
 */
export const ProofsOpen = createContext<[boolean, (open: boolean) => void] | null>(null);

function Fact({ label, value, min }: { label: string; value: string; min: number }) {
  return (
    <Cell min={min}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="cardTitle">{value}</Text>
    </Cell>
  );
}

interface Props {
  source: ProofSource;
  address: string;
  /** What else the proof should show. */
  also: { label: string; value: string };
}

export function ProofCard({ source, address, also }: Props) {
  const t = useTexts();
  const alone = useState(false);
  const [open, setOpen] = use(ProofsOpen) ?? alone;
  return (
    <Card title={t('proof.title')}>
      <Row wrap top>
        <Fact min={280} label={t('proof.address')} value={address} />
        <Fact min={180} {...also} />
      </Row>
      {open ? (
        <ProofViewer {...source} />
      ) : (
        <>
          <Button
            kind="secondary"
            icon={FileText}
            label={t('proof.open')}
            onPress={() => setOpen(true)}
          />
          <Text variant="detail" color="muted">
            {t('proof.private')}
          </Text>
        </>
      )}
    </Card>
  );
}
