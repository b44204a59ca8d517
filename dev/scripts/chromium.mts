import which from 'which';
import { exitWithMessage } from './processes.mts';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(): {
  executablePath: string;
  args: string[];
} {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    ) ??
    exitWithMessage(
      'Chromium is missing: put it on PATH or set CHROMIUM_PATH.',
    );
  // No page can reach a host other than loopback.
  return {
    executablePath,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}
