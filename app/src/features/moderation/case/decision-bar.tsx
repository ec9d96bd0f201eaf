import { useEffect, useState } from 'react';
import type { HistoryEntry } from '@rental/domain';
import type { ModeratorAction } from '../../../i18n/moderation/actions';
import { Button } from '../../../ui/button';
import { Cell, Row, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { useIsWide } from '../../../ui/theme';
import { useTexts } from '../use-texts';
import { NoteField } from './note-field';
import type { Decision, Deciding } from './use-deciding';

const KINDS: Partial<Record<ModeratorAction, 'secondary' | 'danger'>> = {
  hide: 'secondary',
  dismiss_notices: 'secondary',
  suspend_author: 'secondary',
  suspend_reporter: 'secondary',
  suspend_and_remove: 'danger',
  uphold: 'danger',
  deny: 'danger',
  reject_proof: 'danger',
  reject_claim: 'danger',
  revoke_claim: 'danger',
  reject_answer: 'danger',
  remove_answer: 'danger',
};

const DOUBLE_TAP_MS = 400;

/** False at first, so that the second half of a double tap cannot decide the next item. */
function useIsReady() {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return ready;
}

function Meanwhile({ entries }: { entries: HistoryEntry[] }) {
  const t = useTexts();
  const events = entries.map(({ action }) => t(`log.${action}`)).reverse();
  // The history holds neither a new report nor a change to another review of a ring.
  return (
    <Stack role="alert">
      <Notice tone="warning">
        {t('deciding.stale', { events: events.join(', ') || t('deciding.changed') })}
      </Notice>
    </Stack>
  );
}

interface Props {
  deciding: Deciding;
  decisions: Decision[];
  onNext?: () => void;
}

export function DecisionBar({ deciding, decisions, onNext }: Props) {
  const t = useTexts();
  const wide = useIsWide();
  const ready = useIsReady();
  return (
    <>
      {deciding.meanwhile && <Meanwhile entries={deciding.meanwhile} />}
      <Row wrap style={{ alignItems: 'flex-end' }}>
        {wide && decisions.length > 0 && (
          <Cell min={260}>
            <NoteField {...deciding} />
          </Cell>
        )}
        {decisions.map((decision) => (
          <Stack key={decision.action} style={{ flexGrow: 1, maxWidth: '100%' }}>
            <Button
              kind={KINDS[decision.action]}
              label={t(`actions.${decision.action}`)}
              busy={deciding.onItsWay === decision.action}
              disabled={!ready || deciding.busy || decision.disabled}
              onPress={() => deciding.begin({ ...decision, afterwards: onNext })}
            />
          </Stack>
        ))}
        {onNext && decisions.length === 0 && (
          <Stack fill>
            <Button label={t('queue.next')} disabled={deciding.busy} onPress={onNext} />
          </Stack>
        )}
      </Row>
    </>
  );
}
