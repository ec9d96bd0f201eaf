import { useState } from 'react';
import { readyReasonsFor, type ReasonCode } from '@rental/domain';
import { PhotoFrame, thumbnailOf } from '../../../components/photos/photo-frame';
import { reasonText } from '../../../components/reviews/reason-text';
import { Button } from '../../../ui/button';
import { Field, TextField } from '../../../ui/field';
import { Stack } from '../../../ui/layout';
import { OptionRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { useTexts } from '../use-texts';
import { NoteField } from './note-field';
import type { Decision, Deciding } from './use-deciding';

export function ReasonSheet({ deciding, decision }: { deciding: Deciding; decision: Decision }) {
  const t = useTexts();
  const { action, likelyReason, photo } = decision;
  const { ownWords, setOwnWords } = deciding;
  const codes = readyReasonsFor(action);
  const [chosen, setChosen] = useState<ReasonCode | 'own' | undefined>(
    ownWords ? 'own' : codes.find((code) => code === likelyReason),
  );
  const reason = chosen === 'own' ? ownWords.trim() : (chosen ?? '');

  return (
    <Sheet
      title={t(`actions.${action}`)}
      onClose={deciding.cancel}
      footer={
        <Button
          label={t(`actions.${action}`)}
          disabled={!reason}
          busy={deciding.busy}
          onPress={() => deciding.confirm(decision, reason)}
        />
      }
    >
      {(action === 'deny' || action === 'take_down_photo') && (
        <Notice tone="warning">{t('deciding.forGood')}</Notice>
      )}
      {action === 'suspend_and_remove' && <Notice tone="warning">{t('account.removesAll')}</Notice>}
      {photo && <PhotoFrame picture={thumbnailOf(photo)} size={120} />}
      <Field label={t('deciding.reason')} hint={t('deciding.reasonHint')}>
        <Stack role="radiogroup" aria-label={t('deciding.reason')} gap="none">
          {[...codes, 'own' as const].map((code) => (
            <OptionRow
              key={code}
              label={code === 'own' ? t('deciding.ownWords') : reasonText(code)}
              selected={code === chosen}
              onPress={() => setChosen(code)}
            />
          ))}
        </Stack>
      </Field>
      {chosen === 'own' && (
        <TextField
          label={t('deciding.yourReason')}
          value={ownWords}
          onChangeText={setOwnWords}
          multiline
          autoFocus
        />
      )}
      <NoteField {...deciding} />
    </Sheet>
  );
}
