import {
  createAccountContext,
  startAccountServices,
} from '../../src/composition/startAccountServices';
import { startAppServices } from '../../src/composition/startAppServices';
import { createFakePlatform } from './fakePlatform';

const cleanups = [];

/** Stops every service that the test has started, as killing the app would. */
export function disposeServices() {
  cleanups.splice(0).forEach(cleanup => cleanup());
}

afterEach(disposeServices);

/** The context that a store is constructed from, for tests without React. */
export async function createTestContext(platform = createFakePlatform()) {
  const onDispose = cleanup => cleanups.push(cleanup);
  const appServices = await startAppServices(platform, onDispose);
  const { account } = appServices.session.getState();
  return createAccountContext(appServices, account, onDispose);
}

/** Every service of the signed-in account, for tests without React. */
export async function startServices(platform = createFakePlatform()) {
  return startAccountServices(await createTestContext(platform));
}
