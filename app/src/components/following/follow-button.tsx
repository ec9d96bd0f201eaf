import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { session } from '../../data/session';
import {
  addToShortlist,
  removeFromShortlist,
  useShortlist,
  type SavedKind,
} from '../../data/shortlist';
import { Button } from '../../ui/button';
import { useFollowing } from './use-following';

/** To follow a place or a building is to have it on an account's shortlist. */
export function FollowButton({ kind, id }: { kind: SavedKind; id: string }) {
  const { t } = useTranslation();
  const saved = useShortlist(kind).ids.includes(id);
  const { on, toggle } = useFollowing(saved && session.user !== null, (wanted) =>
    wanted ? addToShortlist(kind, id) : removeFromShortlist(kind, id),
  );
  return (
    <Button
      kind="secondary"
      icon={on ? BellOff : Bell}
      label={t(on ? 'following.stop' : 'following.tellMe')}
      onPress={toggle}
    />
  );
}
