import ChartBar from 'lucide-react-native/icons/chart-bar';
import List from 'lucide-react-native/icons/list';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../ui/button';
import { Hero } from '../../../ui/hero';
import { Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { useIsWide } from '../../../ui/theme';
import { SPACE } from '../../../ui/tokens';
import { useTexts } from '../use-texts';
import { QueueList } from './queue-list';
import type { Queue } from './use-queue';

export function QueueHeader({ queue, tabs }: { queue: Queue; tabs: ReactNode }) {
  const t = useTexts();
  const wide = useIsWide();
  const [listOpen, setListOpen] = useState(false);
  const idle = !queue.current;
  const actions = (
    <Row gap="none">
      <IconButton
        label={t('translation:community.stats')}
        icon={ChartBar}
        to={{ screen: 'Stats' }}
      />
      <IconButton
        label={t('translation:community.suspensions')}
        icon={UserX}
        to={{ screen: 'Suspensions' }}
      />
      {!wide && (
        <IconButton
          label={t('queue.list')}
          icon={List}
          disabled={idle}
          onPress={() => setListOpen(true)}
        />
      )}
      <IconButton label={t('queue.skip')} icon={SkipForward} disabled={idle} onPress={queue.next} />
      {listOpen && (
        <Sheet tall title={t('queue.list')} onClose={() => setListOpen(false)}>
          <QueueList
            queue={queue}
            onChoose={(item) => {
              setListOpen(false);
              queue.choose(item);
            }}
          />
        </Sheet>
      )}
    </Row>
  );
  return (
    <View style={{ paddingBottom: SPACE.l }}>
      <Hero compact title={t('translation:common.tabs.Queue')} actions={actions} overlap={tabs} />
    </View>
  );
}
