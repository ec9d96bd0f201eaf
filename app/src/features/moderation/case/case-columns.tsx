import type { ReactNode } from 'react';
import { Cell, Row, Stack } from '../../../ui/layout';

/** Side by side where there is room, else one above the other. */
export function CaseColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  return (
    <Row wrap top gap="m">
      <Cell min={340}>
        <Stack>{first}</Stack>
      </Cell>
      <Cell min={300}>
        <Stack>{second}</Stack>
      </Cell>
    </Row>
  );
}
