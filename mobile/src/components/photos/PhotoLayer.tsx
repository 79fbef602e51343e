import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { serverUrl } from '@/constants/server';
import { useOnline } from '@/stores/network';

export type PhotoFit = 'cover' | 'contain';

interface PhotoLayerProps {
  path: string;
  fit: PhotoFit;
  blurred?: boolean;
  /** Changing it makes a failed photo load again, as coming back online does. */
  attempt?: number;
  onFailed?: (failed: boolean) => void;
}

/** One size of a photo, filling its parent. Until it loads, the smaller size beneath shows. */
export function PhotoLayer({ path, fit, blurred, attempt = 0, onFailed }: PhotoLayerProps) {
  const thisTry = `${path} ${attempt} ${useOnline()}`;
  const [failedTry, setFailedTry] = useState<string>();
  const failed = failedTry === thisTry;
  if (failedTry && !failed) setFailedTry(undefined);
  useEffect(() => onFailed?.(failed), [failed, onFailed]);
  if (failed) return null;
  return (
    <Image
      source={{ uri: serverUrl(path) }}
      recyclingKey={path}
      contentFit={fit}
      blurRadius={blurred ? 2 : undefined}
      cachePolicy={blurred ? 'memory' : 'memory-disk'}
      // Downscaling to the view would throw away the detail that zooming is for.
      allowDownscaling={fit === 'cover'}
      priority="low"
      draggable={false}
      accessibilityLabel=""
      accessible={false}
      onError={() => setFailedTry(thisTry)}
      style={StyleSheet.absoluteFill}
    />
  );
}
