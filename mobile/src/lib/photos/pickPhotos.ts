import * as ImagePicker from 'expo-image-picker';
import i18next from 'i18next';
import { Linking } from 'react-native';
import { confirm } from '@/stores/overlays';

export type PhotoSource = 'camera' | 'library';

// Full quality, because `shrinkPhoto` does the one compression.
const photosOnly: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

const sources = {
  camera: {
    ask: () => ImagePicker.requestCameraPermissionsAsync(),
    open: () => ImagePicker.launchCameraAsync(photosOnly),
  },
  library: {
    ask: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    open: (most: number) =>
      ImagePicker.launchImageLibraryAsync({
        ...photosOnly,
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
        orderedSelection: true,
      }),
  },
};

async function offerSettings(source: PhotoSource): Promise<void> {
  const t = i18next.getFixedT(null, 'photos');
  const accepted = await confirm({
    title: t(`denied.${source}`),
    message: t('denied.message'),
    confirmLabel: t('denied.openSettings'),
  });
  if (accepted) await Linking.openSettings();
}

/** The chosen photos' addresses: none if the operator backs out or access is denied. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<string[]> {
  if (!(await sources[source].ask()).granted) {
    await offerSettings(source);
    return [];
  }
  const { assets } = await sources[source].open(most);
  return assets?.map(({ uri }) => uri) ?? [];
}

/** What was picked while Android had ended the app to give the camera its memory. */
export async function photosPickedWhileAway(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return (result && 'assets' in result && result.assets?.map(({ uri }) => uri)) || [];
}
