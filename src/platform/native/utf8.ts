// Hermes has TextEncoder, but React Native does not declare its type.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Replaces each unpaired surrogate, which UTF-8 cannot encode, with U+FFFD. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, match =>
    match.length === 2 ? match : '\ufffd',
  );
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
