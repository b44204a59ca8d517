export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}

/** Logs the rejection of a promise that no caller awaits. */
export function runInBackground(
  operation: string,
  promise: Promise<unknown>,
): void {
  promise.catch(error => logError(operation, error));
}
