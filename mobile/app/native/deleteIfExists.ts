import type { Directory, File } from 'expo-file-system';

/** `delete` throws for a missing file or directory. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
