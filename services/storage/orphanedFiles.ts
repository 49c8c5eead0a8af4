import type { FileStore } from '@/services/device/fileStore';

import type { LocalDatabase } from './LocalDatabase';

/**
 * Deletes the files that no user's outbox item or draft refers to, which a crash can leave behind.
 * Must finish before any screen can import a file.
 */
export async function deleteOrphanedFiles(
  database: LocalDatabase,
  fileStore: FileStore,
): Promise<void> {
  const orphans = await database.readRows<{ path: string }>(
    `SELECT file.value AS path FROM json_each(?) AS file
     WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE instr(payload, file.value))
       AND NOT EXISTS (
         SELECT 1 FROM key_values AS draft
         WHERE draft.namespace LIKE 'drafts:%' AND instr(draft.value, file.value)
       )`,
    [JSON.stringify(await fileStore.listPaths())],
  );
  for (const { path } of orphans) {
    await fileStore.deleteFile(path);
  }
}
