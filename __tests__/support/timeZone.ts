import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, and only the original sets the time zone.
const hostEnvironment = runInThisContext('process.env');
const initialTimeZone = hostEnvironment.TZ;

/** Sets the phone's time zone until the end of the test. */
export function setTimeZone(timeZone) {
  hostEnvironment.TZ = timeZone;
}

afterEach(() => {
  if (initialTimeZone === undefined) {
    delete hostEnvironment.TZ;
  } else {
    hostEnvironment.TZ = initialTimeZone;
  }
});
