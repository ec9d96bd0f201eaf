import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { districtLabel, placeTitle, type OwnReview, type User } from '@rental/domain';
import { NotStoredWarning } from '../../components/drafts/not-stored-warning';
import { useSendDraft } from '../../components/drafts/use-send-draft';
import { shownPlace, type Draft } from '../../data/drafts/draft';
import { latestPart, savedVersionOf } from '../../data/drafts/drafts';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { ScrollScreen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { BadgeWarning } from './badge-warning';
import { DraftNotes } from './draft-notes';
import { FactsStep } from './facts-step';
import type { Opened } from './open-draft';
import { PhotosSection } from './photos-section';
import { Preview } from './preview';
import { ProofSection } from './proof-section';
import { RatingsStep } from './ratings-step';
import { StepBar } from './step-bar';
import { STEPS, type Step } from './steps';
import { StoryFields } from './story-fields';
import { SubmitBar } from './submit-bar';
import { TenancyFields } from './tenancy-fields';
import { useDraftForm } from './use-draft-form';
import { PublishMonthSheet, WhoSeesWhat } from './who-sees-what';

interface Props extends Opened {
  user: User;
  step: Step;
  choosingMonth: boolean;
  onStep: (step: Step | 'when') => void;
  onSent: (review: OwnReview, draft: Draft) => void;
  /** The draft was discarded, or sent from Profile or another tab. */
  onGone: () => unknown;
}

export const Composer = observer(function Composer(props: Props) {
  const { draft, review, user, step, choosingMonth, onStep, onSent, onGone } = props;
  const { t } = useTranslation();
  const { control, trigger, setFocus, setValue } = useDraftForm(draft);
  const chooseMonth = () => onStep('when');
  const { send, sending, sentFromHere } = useSendDraft(draft, { onSent, onLater: chooseMonth });
  const [preparing, onPreparing] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const locked = sending || preparing;
  const files = { draft, locked, onPreparing, onRetry: send };
  const place = shownPlace({ place: props.place, shows: latestPart(draft, 'shows') });
  const next = STEPS[STEPS.indexOf(step) + 1];

  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [step]);
  useEffect(() => {
    if (sentFromHere) return;
    return reaction(
      () => savedVersionOf(draft) === undefined,
      (gone) => gone && onGone(),
    );
  }, [draft, sentFromHere, onGone]);

  function showMissing(at: Step) {
    onStep(at);
    scroller.current?.scrollTo({ y: 0 });
    void trigger();
  }

  return (
    <ScrollScreen
      white
      ref={scroller}
      bar={
        <StepBar
          title={placeTitle(place)}
          district={districtLabel(place)}
          {...{ draft, step, onStep }}
        />
      }
      footer={
        <>
          <NotStoredWarning draft={draft} />
          {next ? (
            // A new button for each step, so that a double tap cannot skip one.
            <Button
              key={step}
              label={t('write.next')}
              endIcon={ArrowRight}
              onPress={() => onStep(next)}
            />
          ) : (
            <SubmitBar control={control} busy={locked} onSubmit={send} onMissing={showMissing} />
          )}
        </>
      }
    >
      <Stack gap="xs">
        <Heading variant="title">{t(`write.steps.${step}.title`)}</Heading>
        {step === 'facts' && (
          <Text variant="detail" color="muted">
            {t('write.steps.facts.lead')}
          </Text>
        )}
      </Stack>
      {step === 'ratings' && (
        <>
          <DraftNotes {...props} locked={locked} />
          <RatingsStep control={control} />
        </>
      )}
      {step === 'facts' && (
        <>
          <TenancyFields control={control} />
          <BadgeWarning control={control} review={review} />
          <FactsStep
            control={control}
            type={place.type}
            onAnswer={(fact, answer) => setValue(`facts.${fact}`, answer)}
          />
        </>
      )}
      {step === 'story' && (
        <>
          <StoryFields control={control} onTitleDone={() => setFocus('body')} />
          <Stack gap="s">
            <PhotosSection {...files} />
            <ProofSection control={control} review={review} {...files} />
            <WhoSeesWhat control={control} review={review} onChooseMonth={chooseMonth} />
            <Preview displayName={user.displayName} {...{ control, draft, review }} />
          </Stack>
        </>
      )}
      {choosingMonth && <PublishMonthSheet control={control} onClose={() => onStep('story')} />}
    </ScrollScreen>
  );
});
