import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon, type Glyph } from './icon';
import { Beside, Row, Stack } from './layout';
import { ScoreBadge } from './score';
import { Text } from './text';
import { useHasLargeText } from './theme';
import { SPACE } from './tokens';
import { Touch, type TouchProps } from './touch';

type Props = Pick<TouchProps, 'onPress'> & { label: string };

export function OptionRow({ label, selected, onPress }: Props & { selected: boolean }) {
  return (
    <Touch role="radio" aria-checked={selected} label={label} onPress={onPress}>
      <Row gap="m">
        <Icon glyph={selected ? CircleCheck : Circle} color={selected ? 'accent' : 'border'} />
        <Text variant={selected ? 'cardTitle' : 'body'} color={selected ? 'accent' : 'text'}>
          {label}
        </Text>
      </Row>
    </Touch>
  );
}

export function CheckRow({
  checked,
  ...touch
}: Props & { checked: boolean; 'aria-label'?: string }) {
  return (
    <Touch role="checkbox" aria-checked={checked} {...touch}>
      <Row gap="m">
        <Icon
          glyph={checked ? SquareCheck : Square}
          size={24}
          color={checked ? 'accent' : 'border'}
        />
        <Text variant="detail">{touch.label}</Text>
      </Row>
    </Touch>
  );
}

/** A line of a menu that leads somewhere, with its current value if it has one. */
export function MenuRow({ label, value, icon, onPress }: Props & { value?: string; icon: Glyph }) {
  const largeText = useHasLargeText();
  return (
    <Touch
      label={value ? `${label}: ${value}` : label}
      onPress={onPress}
      style={{ paddingVertical: SPACE.xs }}
    >
      <Row gap="m">
        {!largeText && <Icon glyph={icon} />}
        <Stack fill gap="none">
          <Text>{label}</Text>
          {value !== undefined && (
            <Text variant="detail" color="muted">
              {value}
            </Text>
          )}
        </Stack>
        <Icon glyph={ChevronRight} size={18} />
      </Row>
    </Touch>
  );
}

/** A line that leads to something with a score: a place, or a neighbourhood. */
export function ScoreRow({
  label,
  detail,
  score,
  ...touch
}: Props & { detail: string; score: number | null }) {
  return (
    <Touch label={null} {...touch}>
      <Beside
        end={
          <>
            <ScoreBadge score={score} />
            <Icon glyph={ChevronRight} size={18} />
          </>
        }
      >
        <Stack gap="none">
          <Text variant="cardTitle">{label}</Text>
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        </Stack>
      </Beside>
    </Touch>
  );
}
