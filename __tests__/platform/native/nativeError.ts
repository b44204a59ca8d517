/** Builds the error that React Native creates when a native module rejects a promise. */
export function buildNativeError(
  code: string,
  message: string,
  userInfo: object | null = null,
) {
  return Object.assign(new Error(message), { code, userInfo });
}
