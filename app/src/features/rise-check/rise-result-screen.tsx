import Scale from 'lucide-react-native/icons/scale';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkRise } from '@rental/domain';
import { RightsInvite } from '../../components/rents/invites';
import { useCpi } from '../../data/cpi';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Row, TwoColumns } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ScrollScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { TitleBar } from '../../ui/title-bar';
import { SPACE } from '../../ui/tokens';
import { AnnouncedRate } from './announced-rate';
import { NextTenant } from './next-tenant';
import { OwnerMessage } from './owner-message';
import { Reminder } from './reminder';
import { checkRiseForm, parsePercent, sentForm } from './rise-form';
import { Steps } from './steps';
import { Verdict } from './verdict';

export const RiseResultScreen = observer(function RiseResultScreen({
  navigation,
}: ScreenProps<'RiseResult'>) {
  const { t } = useTranslation();
  const cpi = useCpi();
  const [typedRate, setTypedRate] = useState('');
  const question = checkRiseForm(sentForm.get()).value;
  const answer =
    question && checkRise({ ...question, announcedPercent: parsePercent(typedRate) }, cpi);
  const edit = () => navigation.popTo('RiseCheck');

  if (!question || typeof answer !== 'object') {
    const why = typeof answer === 'string' ? answer : 'unasked';
    return (
      <ScrollScreen bar={<TitleBar title={t('rise.title')} />}>
        <EmptyState
          icon={Scale}
          title={t(`rise.none.${why}.title`)}
          body={t(`rise.none.${why}.body`)}
        >
          <Button label={t(question ? 'common.edit' : 'rise.none.start')} onPress={edit} />
        </EmptyState>
        <ListCard>
          <RightsInvite topic="rise" />
        </ListCard>
      </ScrollScreen>
    );
  }

  const { date, source } = answer.renewal;
  const answered = { question, answer };
  return (
    <ScrollScreen
      wide
      bar={
        <TitleBar wide title={t('rise.title')}>
          <Row style={{ paddingHorizontal: SPACE.m }}>
            <Button kind="plain" label={t('common.edit')} onPress={edit} />
          </Row>
        </TitleBar>
      }
      hero={<Verdict answer={answer} currency={question.currency} />}
    >
      <TwoColumns
        aside={
          <>
            <OwnerMessage {...answered} />
            <NextTenant {...answered} />
            <ListCard>
              <Reminder start={question.start} />
              <RightsInvite topic="rise" />
            </ListCard>
          </>
        }
      >
        {(source === 'estimate' || source === 'typed') && (
          <AnnouncedRate renewal={date} typed={typedRate} onChange={setTypedRate} />
        )}
        {answer.afterFiveYears && <Notice tone="warning">{t('rise.notes.fiveYears')}</Notice>}
        {answer.unlessMerchant && <Notice tone="warning">{t('rise.notes.merchant')}</Notice>}
        {answer.steps.length > 1 && <Notice>{t('rise.notes.fromFirst')}</Notice>}
        <Steps {...answered} />
        {question.type !== 'home' && <Notice>{t('rise.notes.premises')}</Notice>}
      </TwoColumns>
    </ScrollScreen>
  );
});
