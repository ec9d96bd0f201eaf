import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useTranslation } from 'react-i18next';
import { session } from '../../data/session';
import {
  addToShortlist,
  removeFromShortlist,
  useShortlist,
  type SavedKind,
} from '../../data/shortlist';
import { IconButton } from '../../ui/button';
import { toast } from '../../ui/toast';
import { useChoice } from '../actions/use-choice';

export function SaveButton({ kind, id }: { kind: SavedKind; id: string }) {
  const { t } = useTranslation();
  const [saved, setSaved] = useChoice(useShortlist(kind).ids.includes(id), async (wanted) => {
    await (wanted ? addToShortlist(kind, id) : removeFromShortlist(kind, id));
    toast(t(`shortlist.${!wanted ? 'removed' : session.user ? 'saved' : 'savedOnDevice'}`));
  });
  return (
    <IconButton
      worded
      label={t(saved ? 'shortlist.unsave' : 'shortlist.save')}
      icon={saved ? BookmarkCheck : Bookmark}
      onPress={() => setSaved(!saved)}
    />
  );
}
