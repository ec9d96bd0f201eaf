import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { keepOwnReview } from '../../data/own-review';
import { session } from '../../data/session';
import { Button } from '../../ui/button';
import { ActionBar } from '../../ui/screen';

interface Props {
  placeId: string;
  wroteOne: boolean;
}

export function WriteButton({ placeId, wroteOne, kind }: Props & { kind?: 'lamp' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => {
    if (wroteOne) keepOwnReview(placeId);
  }, [wroteOne, placeId]);
  return (
    <Button
      kind={kind}
      icon={Pencil}
      label={t(wroteOne ? 'common.edit' : 'write.title')}
      onPress={() => session.whenSignedIn(() => navigation.navigate('WriteReview', { placeId }))}
    />
  );
}

export function WriteBar(props: Props) {
  const { t } = useTranslation();
  const words = props.wroteOne ? 'place.yours' : 'place.invite';
  return (
    <ActionBar title={t(`${words}.title`)} detail={t(`${words}.detail`)}>
      <WriteButton {...props} />
    </ActionBar>
  );
}
