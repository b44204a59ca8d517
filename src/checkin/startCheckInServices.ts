import type { FormServices } from '../forms/startFormServices';
import type { OutboxServices } from '../outbox/startOutboxServices';
import type { ResponseServices } from '../responses/startResponseServices';
import { createCanConnectStore } from '../services/createCanConnectStore';
import type { AccountContext } from '../services/serviceContext';
import { runInBackground } from '../utils/logging';
import { CheckInStores } from './CheckInStores';
import { GuestListStorage } from './GuestListStorage';
import { GuestListStores } from './GuestListStores';
import { trackWalkIns } from './walkIns';

export interface CheckInServices {
  checkIns: CheckInStores;
  guestLists: GuestListStores;
}

export async function startCheckInServices(
  context: AccountContext & FormServices & ResponseServices & OutboxServices,
): Promise<CheckInServices> {
  const { formCache, formList, responses, onDispose } = context;
  const canConnect = createCanConnectStore(context);
  const checkIns = new CheckInStores(context, canConnect.getState);
  const storage = new GuestListStorage(context.storage);
  const guestLists = new GuestListStores({
    formCache,
    responses,
    checkIns,
    storage,
  });
  const services = { checkIns, guestLists };

  onDispose(checkIns.stopSending);
  onDispose(canConnect.subscribe(checkIns.sendUnsentChanges));
  runInBackground(
    'loadUnsentChanges',
    checkIns.loadUnsentChanges().then(checkIns.sendUnsentChanges),
  );

  trackWalkIns({ ...context, ...services });
  // This waits for a launch, so that undoing "Remove from list" offline keeps the guest list.
  runInBackground(
    'deleteGuestLists',
    storage.deleteGuestLists(formId => !formList.getFormRef(formId)),
  );
  return services;
}
