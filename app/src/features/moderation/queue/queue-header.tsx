import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { IconButton } from '../../../ui/button';
import { Row, Stack } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Heading } from '../../../ui/text';
import { useIsWide } from '../../../ui/theme';
import { useTexts } from '../use-texts';
import { QueueList } from './queue-list';
import type { Queue } from './use-queue';

export function QueueHeader({ queue }: { queue: Queue }) {
  const t = useTexts();
  const navigation = useNavigation();
  const wide = useIsWide();
  const [listOpen, setListOpen] = useState(false);
  const idle = !queue.current;
  return (
    <Row gap="none">
      <Stack fill>
        <Heading level={1}>{t('translation:common.tabs.Queue')}</Heading>
      </Stack>
      <IconButton
        label={t('translation:community.suspensions')}
        icon={UserX}
        onPress={() => navigation.navigate('Suspensions')}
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
}
