import type { UseQueryResult } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentType, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { HistoryEntry } from '@rental/domain';
import { Loaded } from '../../../components/loading/loaded';
import { failedWith } from '../../../data/failure';
import { Button } from '../../../ui/button';
import { Column, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { BottomBar, Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { useHasLargeText, useIsWide } from '../../../ui/theme';
import { SPACE } from '../../../ui/tokens';
import { useTexts } from '../use-texts';
import { DecisionBar } from './decision-bar';
import { NoteField } from './note-field';
import { ReasonSheet } from './reason-sheet';
import { useDeciding, type Decision, type Deciding } from './use-deciding';
import { useIsOpenElsewhere } from './use-is-open-elsewhere';

export interface CaseProps {
  id: string;
  /** Scrolls with the case. */
  header?: ReactNode;
  /** Brings up a queue's next item. */
  onNext?: () => void;
}

interface Props<Case> extends Omit<CaseProps, 'id'> {
  query: UseQueryResult<Case>;
  decisionsOn: (loaded: Case) => Decision[];
  children: (loaded: Case, deciding: Deciding) => ReactNode;
}

const styles = StyleSheet.create({ margin: { paddingBottom: SPACE.l } });

/** A case, scrolling above the buttons that decide it. In large text they would cover it, and follow it instead. */
export function CaseFrame<Case extends { id?: string; history: HistoryEntry[] }>({
  query,
  decisionsOn,
  header,
  onNext,
  children,
}: Props<Case>) {
  const t = useTexts();
  const wide = useIsWide();
  const largeText = useHasLargeText();
  const deciding = useDeciding(query);
  const gone = failedWith(query.error, 'not_found', 'invalid_input');
  const loaded = gone ? undefined : query.data;
  const decisions = loaded ? decisionsOn(loaded) : [];
  const openElsewhere = useIsOpenElsewhere(loaded?.id);
  const bar = loaded && (decisions.length > 0 || onNext || deciding.meanwhile) && (
    <>
      {openElsewhere && (
        <Stack role="status">
          <Notice>{t('deciding.colleague')}</Notice>
        </Stack>
      )}
      <DecisionBar deciding={deciding} decisions={decisions} onNext={onNext} />
    </>
  );

  return (
    <Stack fill gap="none">
      <ScrollView keyboardShouldPersistTaps="handled">
        {header || <View style={styles.margin} />}
        <Column wide style={styles.margin}>
          {gone ? (
            <EmptyState icon={Trash} title={t('review.gone')} body={t('review.goneBody')}>
              {onNext && <Button label={t('queue.next')} onPress={onNext} />}
            </EmptyState>
          ) : (
            <Loaded query={query}>{(data) => children(data, deciding)}</Loaded>
          )}
          {!wide && decisions.length > 0 && <NoteField {...deciding} />}
          {largeText && bar}
        </Column>
      </ScrollView>
      {bar && !largeText && <BottomBar wide>{bar}</BottomBar>}
      {deciding.asking && <ReasonSheet deciding={deciding} decision={deciding.asking} />}
    </Stack>
  );
}

/** Makes a screen that shows one case outside the Queue. */
export const screenOf = (CaseView: ComponentType<CaseProps>) =>
  function CaseScreen({ route: { params } }: { route: { params: { id: string } } }) {
    return (
      <Screen>
        <CaseView key={params.id} id={params.id} />
      </Screen>
    );
  };
