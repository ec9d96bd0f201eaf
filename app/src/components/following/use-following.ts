import { useTranslation } from 'react-i18next';
import { isSameSought, type SoughtAddress } from '@rental/domain';
import { change } from '../../data/change';
import { readApi, useApi } from '../../data/queries';
import { session } from '../../data/session';
import { toast } from '../../ui/toast';
import { useChoice } from '../actions/use-choice';

/** A switch for news. News goes to an account, so it asks for one first. */
export function useFollowing(stored: boolean, save: (wanted: boolean) => Promise<unknown>) {
  const { t } = useTranslation();
  const [on, choose] = useChoice(stored, async (wanted) => {
    await save(wanted);
    toast(t(wanted ? 'following.on' : 'following.off'));
  });
  return { on, toggle: () => session.whenSignedIn(() => choose(!on)) };
}

export const useSavedAddresses = () =>
  useApi('listSavedAddresses', {}, { enabled: session.user !== null });

export function useFollowingAddress(sought: SoughtAddress) {
  const isThis = (saved: SoughtAddress) => isSameSought(saved, sought);
  return useFollowing(useSavedAddresses().data?.items.some(isThis) ?? false, async (wanted) => {
    if (wanted) return change('saveAddress', sought, { andWait: true });
    // Read now, since it may have been saved after the tap that ends it.
    const saved = (await readApi('listSavedAddresses', {})).items.find(isThis);
    return saved && change('unsaveAddress', { id: saved.id }, { andWait: true });
  });
}
