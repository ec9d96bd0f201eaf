import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { isInTurkey, type Point } from '@rental/domain';
import { useAction } from '../actions/use-action';
import { askPosition, locationAccess, type LocationAccess } from '../../platform/location';
import { toast } from '../../ui/toast';

interface Outcomes {
  onFound: (position: Point) => void;
  onDenied: () => void;
}

/** The locate button. After a refusal it is not offered, even where the system would ask again. */
export function useLocateMe({ onFound, onDenied }: Outcomes) {
  const { t } = useTranslation();
  const [access, setAccess] = useState<LocationAccess>();
  const [refused, setRefused] = useState(false);
  const [position, setPosition] = useState<Point>();

  useEffect(() => {
    const check = () => void locationAccess().then(setAccess);
    check();
    // People come back from the device's settings with the permission changed.
    const changes = AppState.addEventListener('change', check);
    return () => changes.remove();
  }, []);

  const action = useAction(async () => {
    const answer = await askPosition().catch(() => null);
    if (answer === 'denied') {
      setRefused(true);
      setAccess('blocked');
      onDenied();
    } else if (answer === null) toast(t('map.noPosition'));
    else if (!isInTurkey(answer)) toast(t('map.abroad'));
    else {
      setPosition(answer);
      onFound(answer);
    }
  });

  const offered = access === 'granted' || (access === 'askable' && !refused);
  return { ...action, offered, position };
}
