import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FetchedDocument } from '@/api/documents';

/** What the app does with a document here; it names the buttons. */
export const HAND_OVER: 'share' | 'download' = 'share';

const iosTypes: Record<string, string> = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

const folder = () => new Directory(Paths.cache, 'documents');

/** The file outlives the share sheet, because the chosen app may read it much later. */
export async function handOver({ fileName, mimeType, bytes }: FetchedDocument): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: iosTypes[mimeType], dialogTitle: fileName });
}

export function discardDocuments(): void {
  if (folder().exists) folder().delete();
}
