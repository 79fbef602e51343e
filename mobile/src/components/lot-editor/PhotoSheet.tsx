import { photoLabels } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoLayer } from '@/components/photos/PhotoLayer';
import { photoName } from '@/components/photos/photoName';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { confirm } from '@/stores/overlays';
import { describeRefusal } from '@/utils/describeError';
import { TrayPicture } from './TrayTile';
import type { Tray, TrayPhoto } from './usePhotoTray';

interface PhotoSheetProps {
  tray: Tray;
  photo: TrayPhoto;
  onClose: () => void;
}

/** Everything that can be done to one photo of a draft. */
export function PhotoSheet({ tray, photo, onClose }: PhotoSheetProps) {
  const { t } = useTranslation(['photos', 'common']);
  const index = tray.photos.indexOf(photo);
  const { failure, lot: onItsWayTo } = photo.upload ?? {};
  const fixed = Boolean(onItsWayTo) || tray.changing;
  const cannotMoveTo = (place: number) =>
    fixed || !tray.canReorder || place === index || !tray.photos[place];

  const remove = async () => {
    const question = { title: t('tray.deleteTitle'), confirmLabel: t('common:delete') };
    if (await confirm({ ...question, destructive: true })) tray.remove(photo);
  };

  const footer = (
    <>
      <View className="flex-row gap-2">
        <Button
          label={t('tray.makeCover')}
          size="small"
          className="flex-1"
          disabled={cannotMoveTo(0)}
          onPress={() => {
            tray.move(photo, 0);
            onClose();
          }}
        />
        <IconButton
          icon="arrow-left"
          label={t('tray.earlier')}
          disabled={cannotMoveTo(index - 1)}
          onPress={() => tray.move(photo, index - 1)}
        />
        <IconButton
          icon="arrow-right"
          label={t('tray.later')}
          disabled={cannotMoveTo(index + 1)}
          onPress={() => tray.move(photo, index + 1)}
        />
      </View>
      <View className="flex-row gap-2">
        {/* The sheet stays open, since iOS cannot show the camera over one that is closing. */}
        <Button
          label={t('tray.retake')}
          icon="camera"
          variant="secondary"
          size="small"
          className="flex-1"
          disabled={fixed}
          loading={tray.preparing}
          onPress={() => void tray.retake(photo)}
        />
        <Button
          label={t('common:delete')}
          icon="trash-2"
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={() => void remove()}
        />
      </View>
    </>
  );

  return (
    <Sheet
      visible
      title={photoName(null, index, tray.photos.length)}
      onClose={onClose}
      footer={footer}
    >
      {failure && (
        <Banner
          tone="danger"
          title={describeRefusal(failure, 'photos')}
          action={{ label: t('common:tryAgain'), onPress: () => tray.retry(photo) }}
        />
      )}
      {onItsWayTo && !failure && <Banner tone="warning" title={t('tray.stillUploading')} />}
      <View className="aspect-[4/3] bg-muted">
        <TrayPicture photo={photo} fit="contain" />
        {photo.image && <PhotoLayer path={photo.image.galleryUrl} fit="contain" />}
      </View>
      <Choice
        label={t('tray.label')}
        value={photo.label ?? 'none'}
        disabled={fixed}
        onChange={(label) => tray.relabel(photo, label === 'none' ? null : label)}
        options={[
          ...photoLabels.map((value) => ({ value, label: t(`labels.${value}`) })),
          { value: 'none' as const, label: t('tray.noLabel') },
        ]}
      />
    </Sheet>
  );
}
