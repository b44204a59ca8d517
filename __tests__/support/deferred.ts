/** A promise that the test settles, to hold a reply in flight. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) =>
    Object.assign(deferred, { resolve, reject }),
  );
  return deferred;
}
