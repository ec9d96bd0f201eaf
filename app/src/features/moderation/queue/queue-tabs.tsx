import { MOST_COUNTED_IN_QUEUE, QUEUES, type QueueName } from '@rental/domain';
import { useApi } from '../../../data/queries';
import { formatNumber } from '../../../i18n/format';
import { formatTimeSince } from '../../../i18n/format-time';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { themed, useHasLargeText } from '../../../ui/theme';
import { RADIUS, SHADOW, SPACE } from '../../../ui/tokens';
import { Touch } from '../../../ui/touch';
import { useTexts } from '../use-texts';

const useStyles = themed((colors) => ({
  tabs: {
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.raised,
    boxShadow: SHADOW.raised,
  },
  tab: {
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card - SPACE.xs,
  },
  sideBySide: { flexDirection: 'row' },
  third: { flex: 1, justifyContent: 'flex-start' },
  selected: { backgroundColor: colors.accent },
}));

export function QueueTabs(props: { value: QueueName; onChange: (name: QueueName) => void }) {
  const t = useTexts();
  const styles = useStyles();
  const sideBySide = !useHasLargeText();
  const queues = useApi('getQueues', {}).data;

  return (
    <Stack role="tablist" gap="none" style={[styles.tabs, sideBySide && styles.sideBySide]}>
      {QUEUES.map((name) => {
        const { count, waitingSince } = queues?.[name] ?? {};
        const title = t(`queue.names.${name}`);
        const oldest = waitingSince && t('queue.oldest', { time: formatTimeSince(waitingSince) });
        const orMore = count === MOST_COUNTED_IN_QUEUE ? '+' : '';
        const waiting = count === undefined ? '–' : formatNumber(count) + orMore;
        const selected = name === props.value;
        const color = selected ? 'onAccent' : 'text';
        return (
          <Touch
            key={name}
            role="tab"
            label={[`${title}: ${waiting}`, oldest].filter(Boolean).join('. ')}
            aria-selected={selected}
            onPress={() => props.onChange(name)}
            style={[styles.tab, sideBySide && styles.third, selected && styles.selected]}
          >
            <Text variant="label" color={color} center>
              {sideBySide ? title : `${title}: ${waiting}`}
            </Text>
            {sideBySide && (
              <>
                <Text variant="heading" color={color} center>
                  {waiting}
                </Text>
                <Text variant="caption" color={selected ? 'onAccent' : 'muted'} center>
                  {oldest}
                </Text>
              </>
            )}
          </Touch>
        );
      })}
    </Stack>
  );
}
