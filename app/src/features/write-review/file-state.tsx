import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { fileMessage } from '../../components/files/file-message';
import { UploadProgress } from '../../components/files/upload-progress';
import type { DraftFile } from '../../data/drafts/draft';
import { transfers } from '../../data/drafts/send-files';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Tag } from '../../ui/notice';
import { Text } from '../../ui/text';

/** How far a file has come. Nothing until it is sent for the first time. */
export const FileState = observer(function FileState(props: { file: DraftFile; name: string }) {
  const { t } = useTranslation();
  const transfer = transfers.get(props.file.key);
  if (props.file.sent)
    return (
      <Tag tone="accent" icon={Check}>
        {t('uploads.sent')}
      </Tag>
    );
  if (!transfer) return null;
  if ('progress' in transfer) return <UploadProgress name={props.name} share={transfer.progress} />;
  return (
    <Tag tone="danger" icon={TriangleAlert}>
      {t('uploads.failed')}
    </Tag>
  );
});

interface RetryProps {
  file: DraftFile;
  label: string;
  disabled: boolean;
  onRetry: (fileKey: string) => void;
}

/** Why a file failed, with its own Retry. */
export const FileRetry = observer(function FileRetry({ file, onRetry, ...button }: RetryProps) {
  const transfer = transfers.get(file.key);
  if (file.sent || !transfer || !('error' in transfer)) return null;
  return (
    <Stack gap="none">
      <Text variant="detail" color="danger">
        {fileMessage(transfer.error)}
      </Text>
      <Button kind="plain" icon={RotateCw} {...button} onPress={() => onRetry(file.key)} />
    </Stack>
  );
});
