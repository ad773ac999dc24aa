import { restore as restoreDatabase } from '../../../features/backup/server/restore';
import { loadSettings } from '../settings';

export async function restore(file: string): Promise<void> {
  const { rowCount, replacedFile } = await restoreDatabase(loadSettings(), file, new Date());
  console.log(`Restored ${rowCount} rows from ${file}. Devices upload what is newer when they next sync.`);
  if (replacedFile) console.log(`What it replaced is in ${replacedFile}. Delete that file once you are satisfied.`);
}
