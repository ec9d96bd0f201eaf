import { Button } from '../../../ui/button';
import { useTexts } from '../use-texts';

export function NewestLink() {
  const t = useTexts();
  return (
    <Button
      kind="secondary"
      label={t('translation:community.newest')}
      to={{ screen: 'NewestReviews' }}
    />
  );
}
