import { useFocusEffect } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { QUEUES, SECOND, type QueueName } from '@rental/domain';
import { Loaded } from '../../../components/loading/loaded';
import { refresh } from '../../../data/change';
import type { TabProps } from '../../../routes';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { EmptyState, Skeleton } from '../../../ui/states';
import { themed, useIsWide } from '../../../ui/theme';
import { SPACE } from '../../../ui/tokens';
import { BuildingCaseView } from '../building/building-case';
import { ProofsOpen } from '../case/proof-card';
import { AnswerCaseView } from '../owner/answer-case';
import { ClaimCaseView } from '../owner/claim-case';
import { PlaceCaseView } from '../place/place-case';
import { ReviewCaseView } from '../review/review-case';
import { useTexts } from '../use-texts';
import { QueueHeader } from './queue-header';
import { QueueList } from './queue-list';
import { QueueTabs } from './queue-tabs';
import { useQueue, type Queue } from './use-queue';

const useStyles = themed((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: 344, borderRightWidth: 1, borderColor: colors.divider },
  idle: { paddingVertical: SPACE.l },
}));

const CASE_VIEWS = {
  review: ReviewCaseView,
  place: PlaceCaseView,
  building: BuildingCaseView,
  claim: ClaimCaseView,
  answer: AnswerCaseView,
};

const refreshQueues = () => void refresh(['queues']);

/** Colleagues decide too, and new items arrive. */
function keepQueuesFresh() {
  refreshQueues();
  const timer = setInterval(refreshQueues, 30 * SECOND);
  return () => clearInterval(timer);
}

function NothingInHand({ pages }: Pick<Queue, 'pages'>) {
  const t = useTexts();
  return (
    <Loaded query={pages}>
      {(items) =>
        items.every(({ own }) => own) ? (
          <EmptyState icon={CircleCheck} title={t('queue.empty')} body={t('queue.emptyBody')}>
            <Button kind="secondary" label={t('queue.checkAgain')} onPress={refreshQueues} />
            <Button
              kind="plain"
              label={t('translation:community.newest')}
              to={{ screen: 'NewestReviews' }}
            />
          </EmptyState>
        ) : (
          <Skeleton />
        )
      }
    </Loaded>
  );
}

function Workbench({ name, tabs }: { name: QueueName; tabs: ReactNode }) {
  const styles = useStyles();
  const wide = useIsWide();
  const queue = useQueue(name);
  const header = <QueueHeader queue={queue} tabs={tabs} />;

  function inHand() {
    const frame = { header: !wide && header, onNext: queue.next };
    if (queue.current) {
      const { id, subjectType } = queue.current;
      const CaseView = CASE_VIEWS[subjectType];
      return <CaseView key={id} id={id} queue={name} {...frame} />;
    }
    return (
      <ScrollView>
        {frame.header}
        <Column style={styles.idle}>
          <NothingInHand pages={queue.pages} />
        </Column>
      </ScrollView>
    );
  }

  return (
    <View style={styles.panes}>
      {wide && (
        <View style={styles.list}>
          <QueueList queue={queue} header={header} onChoose={queue.choose} />
        </View>
      )}
      {inHand()}
    </View>
  );
}

export function QueueScreen({ route, navigation }: TabProps<'Queue'>) {
  const name = QUEUES.find((each) => each === route.params?.tab) ?? 'reports';
  const proofsOpen = useState(false);
  useFocusEffect(keepQueuesFresh);

  function open(tab: QueueName) {
    navigation.setParams({ tab });
    // Its list is read afresh, and the counts must agree with it.
    refreshQueues();
  }

  const tabs = <QueueTabs value={name} onChange={open} />;
  return (
    <Screen>
      <ProofsOpen value={name === 'proofs' ? proofsOpen : null}>
        <Workbench key={name} name={name} tabs={tabs} />
      </ProofsOpen>
    </Screen>
  );
}
