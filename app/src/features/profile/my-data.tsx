import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import type { User } from '@rental/domain';
import { useAction } from '../../components/actions/use-action';
import { call } from '../../data/call';
import { discardAllDrafts } from '../../data/drafts/drafts';
import { session } from '../../data/session';
import { saveFile } from '../../platform/save-file';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { toast } from '../../ui/toast';

export function MyData({ user }: { user: User }) {
  const { t } = useTranslation();
  const download = useAction(async () => {
    const data: unknown = JSON.parse(new TextDecoder().decode(await call('exportMyData', {})));
    await saveFile('my-data.json', 'application/json', JSON.stringify(data, null, 2));
  });
  const remove = useAction(async () => {
    const question = {
      title: t('account.deleteTitle'),
      body: t('account.deleteBody'),
      yes: t('account.deleteAction'),
    };
    if (!(await confirm({ ...question, risky: true }))) return;
    await call('deleteMe', {});
    session.set(null);
    await discardAllDrafts(user.id);
    toast(t('account.deleted'));
  });

  return (
    <Card title={t('account.title')}>
      <Button
        kind="secondary"
        icon={Download}
        label={t('account.download')}
        busy={download.busy}
        onPress={download.run}
      />
      <Button kind="danger" label={t('account.delete')} busy={remove.busy} onPress={remove.run} />
    </Card>
  );
}
