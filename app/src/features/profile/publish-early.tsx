import { useTranslation } from 'react-i18next';
import { NEWS, placeTitle, type OwnReview } from '@rental/domain';
import { useAction } from '../../components/actions/use-action';
import { change } from '../../data/change';
import { currentLocale } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Notice } from '../../ui/notice';

/** For a pending review: when it will appear, and the way to bring that forward. */
export function PublishEarly({ review }: { review: OwnReview }) {
  const { t } = useTranslation();
  const { id, publishMonth, place, tenancyEnd } = review;
  const body =
    place.unit && !tenancyEnd
      ? t('profile.publishNow.stillThere', { unit: placeTitle(place) })
      : t('profile.publishNow.body');
  const label = t('profile.publishNow.action');
  const publish = useAction(async () => {
    if (!(await confirm({ title: label, body, yes: label }))) return;
    await change('publishReview', { id }, { andWait: true });
  });

  return (
    <>
      <Notice tone={publishMonth ? 'neutral' : 'warning'}>
        {publishMonth
          ? t('write.scheduled', { month: formatMonth(publishMonth) })
          : NEWS.hold[currentLocale()]}
      </Notice>
      <Button kind="secondary" label={label} busy={publish.busy} onPress={publish.run} />
    </>
  );
}
