import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useLotUploads } from '@/hooks/useLotUploads';

/** Says that a lot's photos, or without a lot any photos, have not reached the server yet. */
export function UploadBadge({ lotId }: { lotId?: string }) {
  const { t } = useTranslation('photos');
  const { uploading, failed } = useLotUploads(lotId);
  if (failed > 0) {
    return <Badge tone="danger" icon="alert-circle" label={t('failedCount', { count: failed })} />;
  }
  if (uploading === 0) return null;
  return (
    <Badge tone="warning" icon="upload-cloud" label={t('uploadingCount', { count: uploading })} />
  );
}
