import { countUtf8Bytes } from './utf8';

// Each key is one SQL variable, and SQLite allows 999 in a statement before Android 12.
export const MAX_KEYS_PER_CALL = 999;
// Android writes a row that exceeds its CursorWindow, and then fails every read that includes it.
const MAX_VALUE_BYTES = 1_000_000;

export function assertWithinLimits(entries: Record<string, string>): void {
  const keyCount = Object.keys(entries).length;
  if (keyCount > MAX_KEYS_PER_CALL) {
    throw new RangeError(
      `keyCount=${keyCount} exceeds ${MAX_KEYS_PER_CALL} in one transaction`,
    );
  }
  for (const [key, value] of Object.entries(entries)) {
    const byteCount = countUtf8Bytes(value);
    if (byteCount > MAX_VALUE_BYTES) {
      throw new RangeError(
        `byteCount=${byteCount} exceeds ${MAX_VALUE_BYTES} for key=${key}`,
      );
    }
  }
}
