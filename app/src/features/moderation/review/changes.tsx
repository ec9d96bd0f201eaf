import { diffWords } from 'diff/lib/diff/word.js';
import { useMemo } from 'react';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { themed } from '../../../ui/theme';
import { useTexts } from '../use-texts';

interface Wording {
  title: string;
  body: string;
}

const useStyles = themed((colors) => ({
  added: { backgroundColor: colors.softAccent, textDecorationLine: 'underline' },
  deleted: { color: colors.danger, textDecorationLine: 'line-through' },
}));

const whole = ({ title, body }: Wording) => `${title}\n${body}`;

export function Changes({ before, after }: { before: Wording; after: Wording }) {
  const t = useTexts();
  const styles = useStyles();
  const parts = useMemo(() => diffWords(whole(before), whole(after)), [before, after]);
  // Struck and underlined words sound like any others, so a screen reader gets them as a list.
  const spoken = parts
    .filter(({ added, removed }) => added || removed)
    .map(({ added, value }) =>
      t(added ? 'review.added' : 'review.deleted', { words: value.trim() }),
    );

  return (
    <Card title={t('review.changes')}>
      <Text role="img" aria-label={spoken.join('. ') || t('review.changes')}>
        {parts.map(({ value, added, removed }, index) => (
          <Text key={index} style={[added && styles.added, removed && styles.deleted]}>
            {removed && parts[index + 1]?.added ? `${value} ` : value}
          </Text>
        ))}
      </Text>
    </Card>
  );
}
