import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface ChosenFile {
  size: number;
  read(): Promise<Uint8Array>;
}

/** Hands the file to the share sheet, from where it can go to Files, a drive or another device. */
export async function offerFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Takes any type, since Android's file providers often don't know JSON. */
export async function chooseFile(): Promise<ChosenFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { size: file.size, read: () => file.bytes() };
}
