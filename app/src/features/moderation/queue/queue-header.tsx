import ChartBar from 'lucide-react-native/icons/chart-bar';
import List from 'lucide-react-native/icons/list';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../ui/button';
import { Hero } from '../../../ui/hero';
import { Row } from '../../../ui/layout';
import { MoreMenu } from '../../../ui/more-menu';
import { Sheet } from '../../../ui/sheet';
import { useHasLargeText, useIsWide } from '../../../ui/theme';
import { SPACE } from '../../../ui/tokens';
import { useTexts } from '../use-texts';
import { QueueList } from './queue-list';
import type { Queue } from './use-queue';

function ListButton({ queue }: { queue: Queue }) {
  const t = useTexts();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label={t('queue.list')} icon={List} onPress={() => setOpen(true)} />
      {open && (
        <Sheet tall title={t('queue.list')} onClose={() => setOpen(false)}>
          <QueueList
            queue={queue}
            onChoose={(item) => {
              setOpen(false);
              queue.choose(item);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const OTHER_SCREENS = [
  ['NewestReviews', 'newest', MessageSquareText],
  ['Suspensions', 'suspensions', UserX],
  ['Stats', 'stats', ChartBar],
] as const;

export function QueueHeader({ queue, tabs }: { queue: Queue; tabs: ReactNode }) {
  const t = useTexts();
  const wide = useIsWide();
  const largeText = useHasLargeText();
  const actions = (
    <Row wrap gap="none">
      {queue.current && (
        <View style={{ paddingRight: SPACE.xs }}>
          <Button kind="plain" icon={SkipForward} label={t('queue.skip')} onPress={queue.next} />
        </View>
      )}
      {queue.current && !wide && <ListButton queue={queue} />}
      <MoreMenu
        label={t('queue.more')}
        entries={OTHER_SCREENS.map(([screen, name, icon]) => ({
          icon,
          label: t(`translation:community.${name}`),
          to: { screen },
        }))}
      />
    </Row>
  );
  return (
    <View style={{ paddingBottom: SPACE.l }}>
      <Hero
        compact
        title={t('translation:common.tabs.Queue')}
        actions={!largeText && actions}
        overlap={tabs}
      >
        {largeText && actions}
      </Hero>
    </View>
  );
}
