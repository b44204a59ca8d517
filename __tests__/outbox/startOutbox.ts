import { createFakePlatform } from '../support/fakePlatform';
import { disposeServices, startServices } from '../support/startServices';
import {
  buildReceipt,
  storeSubmission,
  SUBMIT_ROUTE,
} from '../support/submissions';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

/** Runs the timers of the next `durationMs`, and the requests that they start. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app with `stored` submissions, against a server that runs `handleSubmit`. */
export async function startOutbox({
  stored = [],
  handleSubmit = buildReceipt,
  isOnline = true,
} = {}) {
  const platform = createFakePlatform({ isOnline });
  platform.api.setHandler(SUBMIT_ROUTE, handleSubmit);
  stored.forEach(fields => storeSubmission(platform, fields));
  return restartApp(platform);
}

export async function restartApp(platform) {
  disposeServices();
  const services = await startServices(platform);
  await advanceTime();
  return services;
}
