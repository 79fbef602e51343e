import { photoRules } from '@fruit-auction/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Returns a temporary JPEG of at most 1600 px on the long edge. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const { longEdgePx, jpegQuality } = photoRules;
  const context = ImageManipulator.manipulate(uri);
  // The picker's own sizes can be zero or from before rotation, so the decoded ones decide.
  const decoded = await context.renderAsync();
  const longEdge = decoded.width >= decoded.height ? 'width' : 'height';
  if (decoded[longEdge] > longEdgePx) context.resize({ [longEdge]: longEdgePx });
  const resized = await context.renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
  // A decoded camera photo is about 50 MB, too much to leave to the garbage collector.
  for (const native of [decoded, resized, context]) native.release();
  return saved.uri;
}
