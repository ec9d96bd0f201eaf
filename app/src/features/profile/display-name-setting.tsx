import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, DEFAULT_DISPLAY_NAME, LENGTHS, type User } from '@rental/domain';
import { failureMessage } from '../../components/actions/messages';
import { FormText, schemaResolver } from '../../components/forms/form';
import { useAction } from '../../components/actions/use-action';
import { change } from '../../data/change';
import { failedWith } from '../../data/failure';
import { session } from '../../data/session';
import { formatName } from '../../i18n/format';
import { Button } from '../../ui/button';
import { MenuRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { toast } from '../../ui/toast';

function NameSheet({ name, onClose }: { name: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { displayName: name },
    resolver: schemaResolver(api.updateMe.input),
  });
  const save = useAction(() =>
    handleSubmit(async ({ displayName: typed }) => {
      // The translated default must not become a name of its own, which would stand out.
      const displayName = typed === t('common.tenant') ? DEFAULT_DISPLAY_NAME : typed;
      try {
        session.updateUser(await change('updateMe', { displayName }));
      } catch (error) {
        if (!failedWith(error, 'invalid_input')) throw error;
        return setError('displayName', { message: failureMessage(error) }, { shouldFocus: true });
      }
      toast(t('profile.nameSaved'));
      onClose();
    })(),
  );

  return (
    <Sheet title={t('profile.displayName')} onClose={onClose}>
      <FormText
        control={control}
        name="displayName"
        label={t('profile.displayName')}
        length={LENGTHS.displayName}
        autoComplete="off"
      />
      <Notice tone="warning">{t('profile.nameWarning')}</Notice>
      <Button label={t('common.save')} busy={save.busy} onPress={save.run} />
    </Sheet>
  );
}

export function DisplayNameSetting({ user }: { user: User }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = formatName(user.displayName);
  return (
    <>
      <MenuRow
        icon={UserRound}
        label={t('profile.displayName')}
        value={name}
        onPress={() => setOpen(true)}
      />
      {open && <NameSheet name={name} onClose={() => setOpen(false)} />}
    </>
  );
}
