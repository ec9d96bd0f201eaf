import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PublicAnswer } from '@rental/domain';
import { formatMonth } from '../../i18n/format';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';

export const ROLE_ICONS = { owner: KeyRound, manager: Building };

const useStyles = themed((colors) => ({
  box: { padding: SPACE.m, borderRadius: RADIUS.field, backgroundColor: colors.canvas },
  title: { flex: 1, rowGap: 0 },
  // A full target, which does not make its line taller.
  menu: { margin: -SPACE.m },
}));

interface Props {
  answer: PublicAnswer;
  menu?: ReactNode;
  children?: ReactNode;
}

/** An owner's or manager's words, labelled and set apart from the tenant's. */
export function AnswerBox({ answer: { role, text, writtenAt }, menu, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="xs" style={styles.box}>
      <Row>
        <Icon glyph={ROLE_ICONS[role]} size={16} />
        <Row wrap style={styles.title}>
          <Text variant="label">{t(`owners.answerOf.${role}`)}</Text>
          <Text variant="caption" color="muted">
            {formatMonth(writtenAt)}
          </Text>
        </Row>
        {menu ? <Stack style={styles.menu}>{menu}</Stack> : null}
      </Row>
      <Text>{text}</Text>
      {children}
    </Stack>
  );
}
