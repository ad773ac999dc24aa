import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers the text as a file in the share sheet. */
export async function shareTextFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
}
