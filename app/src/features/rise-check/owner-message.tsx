import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { verdictOf } from '@rental/domain';
import { useAction } from '../../components/actions/use-action';
import { formatDay, formatMoney, formatPercent } from '../../i18n/format';
import { copyText, shareText } from '../../platform/share';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import type { Answered } from './answered';

function kindOf({ question, answer }: Answered) {
  // An owner who asks for less is not told what they could have had.
  if (verdictOf(answer) === 'within') return 'within';
  if (question.currency !== 'TRY') return 'foreign';
  return answer.estimated ? 'estimate' : 'ceiling';
}

export function OwnerMessage(answered: Answered) {
  const { t } = useTranslation();
  const { currency, asked = 0 } = answered.question;
  const { date, percent, maxRent } = answered.answer.renewal;
  const message = t(`rise.message.${kindOf(answered)}`, {
    date: formatDay(date),
    percent: formatPercent(percent),
    rent: formatMoney(answered.answer.estimated ? Math.round(maxRent) : maxRent, currency),
    asked: formatMoney(asked, currency),
  });
  const handOver = useAction(async (how: typeof copyText) => {
    if ((await how(message)) === 'copied') toast(t('rise.message.copied'));
  });
  return (
    <Card title={t('rise.message.title')} gap="s">
      <Text selectable>{message}</Text>
      <Row>
        <Stack fill>
          <Button
            icon={Copy}
            label={t('rise.message.copy')}
            onPress={() => handOver.run(copyText)}
          />
        </Stack>
        <IconButton
          icon={Share2}
          label={t('rise.message.share')}
          onPress={() => handOver.run(shareText)}
        />
      </Row>
    </Card>
  );
}
