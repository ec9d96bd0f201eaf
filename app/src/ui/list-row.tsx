import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconDisc, type DiscTone, type Glyph } from './icon';
import { Row, Stack } from './layout';
import { ScoreBadge } from './score';
import { Text } from './text';
import { themed, useHasLargeText } from './theme';
import { RADIUS, SPACE } from './tokens';
import { Touch, type Press, type TouchProps } from './touch';

type Props = Press & { label: string };

const useStyles = themed((colors) => ({
  row: { paddingVertical: SPACE.s },
  words: { flexShrink: 1 },
  oneLine: { alignItems: 'baseline', rowGap: 0 },
  box: {
    width: SPACE.xl,
    height: SPACE.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.fact - 1,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  round: { borderRadius: RADIUS.pill },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

const CHEVRON = <Icon glyph={ChevronRight} size={18} />;

interface TickProps extends Props {
  checked: boolean;
  detail?: string;
}

function TickRow({ checked, label, detail, ...touch }: TickProps & { role: 'radio' | 'checkbox' }) {
  const styles = useStyles();
  return (
    <Touch
      label={detail ? `${label} ${detail}` : label}
      aria-checked={checked}
      style={styles.row}
      {...touch}
    >
      <Row gap="m">
        <View
          style={[styles.box, touch.role === 'radio' && styles.round, checked && styles.ticked]}
        >
          {checked && <Icon glyph={Check} size={16} color="onAccent" />}
        </View>
        <Stack gap="none" style={styles.words}>
          <Text>{label}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="problem">
              {detail}
            </Text>
          )}
        </Stack>
      </Row>
    </Touch>
  );
}

export function OptionRow({ selected, ...props }: Props & { selected: boolean }) {
  return <TickRow role="radio" checked={selected} {...props} />;
}

export function CheckRow(props: TickProps & { 'aria-label'?: string }) {
  return <TickRow role="checkbox" {...props} />;
}

/** A line of a menu that leads somewhere, with its current value if it has one. */
export function MenuRow({ label, value, icon, ...press }: Props & { value?: string; icon: Glyph }) {
  const largeText = useHasLargeText();
  return (
    <Touch label={value ? `${label}: ${value}` : label} style={useStyles().row} {...press}>
      <Row gap="m">
        {!largeText && <Icon glyph={icon} color="accent" />}
        <Stack fill gap="none">
          <Text>{label}</Text>
          {value !== undefined && (
            <Text variant="detail" color="muted">
              {value}
            </Text>
          )}
        </Stack>
        {!largeText && CHEVRON}
      </Row>
    </Touch>
  );
}

/** One of a few things to know before going on. */
export function PointRow({ icon, children }: { icon: Glyph; children: string }) {
  const largeText = useHasLargeText();
  return (
    <Row gap="m">
      {!largeText && <IconDisc glyph={icon} />}
      <Text variant="detail">{children}</Text>
    </Row>
  );
}

interface InviteProps extends Props, Pick<TouchProps, 'role' | 'aria-checked'> {
  detail: string;
  icon: Glyph;
  /** Of the disc: `white` on a soft card, `lamp` on a lamp one, `soft` on a white one. */
  tone?: DiscTone;
  /** Takes the chevron's place. */
  end?: ReactNode;
}

/** A line of a `ListCard` that offers the next useful thing. */
export function InviteRow({ detail, icon, tone = 'white', end, ...touch }: InviteProps) {
  const largeText = useHasLargeText();
  const styles = useStyles();
  return (
    <Touch
      {...touch}
      label={`${touch.label}: ${detail}`}
      style={(tone !== 'lamp' || largeText) && styles.row}
    >
      <Row gap="m">
        {!largeText && <IconDisc glyph={icon} tone={tone} />}
        <Stack fill gap="none">
          <Text variant="cardTitle">{touch.label}</Text>
          <Text variant="detail" color={tone === 'lamp' ? 'warning' : 'muted'}>
            {detail}
          </Text>
        </Stack>
        {end ?? (!largeText && CHEVRON)}
      </Row>
    </Touch>
  );
}

interface ScoreRowProps extends Props, Pick<TouchProps, 'onPressIn'> {
  detail?: string;
  /** Follows the label on its line. */
  note?: string;
  quote?: string | null;
  score: number | null;
}

/** A line that leads to something with a score: a place, or a neighbourhood. */
export function ScoreRow({ label, detail, note, quote, score, ...touch }: ScoreRowProps) {
  const styles = useStyles();
  const largeText = useHasLargeText();
  const described = Boolean(detail ?? note);
  return (
    <Touch label={null} style={styles.row} {...touch}>
      <Row gap="m" backwards>
        {!largeText && CHEVRON}
        <Stack fill gap="none">
          <Row wrap style={styles.oneLine}>
            <Text variant="cardTitle">{label}</Text>
            {note !== undefined && (
              <Text variant="detail" color="muted">
                {note}
              </Text>
            )}
          </Row>
          {detail !== undefined && (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          )}
          {quote ? (
            <Text
              variant={described ? 'label' : 'detail'}
              color={described ? 'text' : 'muted'}
              numberOfLines={1}
            >
              “{quote}”
            </Text>
          ) : null}
        </Stack>
        <ScoreBadge size="small" score={score} />
      </Row>
    </Touch>
  );
}
