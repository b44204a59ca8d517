import type { PushService } from '../../platform/PushService';
import { runInBackground } from '../../utils/logging';
import { SerialQueue } from '../../utils/SerialQueue';
import { Store, type ReadableStore } from '../../utils/Store';
import { hasErrorCode } from '../api/ApiError';
import type { EntitlementStore } from '../entitlement/EntitlementStore';
import type { AccountContext } from '../serviceContext';
import {
  isRenewalDue,
  REGISTRATIONS_FORMAT,
  REGISTRATIONS_KEY,
  type WatchRegistration,
} from './watchRegistration';

interface SwitchChange {
  formId: string;
  isEnabled: boolean;
}

interface WatchState {
  registrationsByFormId: ReadonlyMap<string, WatchRegistration>;
  /** Changes that the server has not confirmed yet, newest first. */
  pendingChanges: readonly SwitchChange[];
  /** The switches were turned off because the system permission is denied. */
  isPermissionDenied: boolean;
}

export interface WatchDependencies extends Pick<
  AccountContext,
  'api' | 'storage'
> {
  entitlement: EntitlementStore;
  formList: ReadableStore<readonly { formId: string }[]>;
}

/** The forms whose notifications are on for this device. */
export class WatchStore extends Store<WatchState> {
  // One operation at a time, so that a renewal cannot undo a switch that was turned off meanwhile.
  private readonly queue = new SerialQueue();

  constructor(
    private readonly dependencies: WatchDependencies,
    private readonly push: PushService,
  ) {
    super({
      registrationsByFormId: new Map(),
      pendingChanges: [],
      isPermissionDenied: false,
    });
  }

  async loadFromStorage(): Promise<void> {
    const stored = await this.dependencies.storage.readRecord(
      REGISTRATIONS_KEY,
      REGISTRATIONS_FORMAT,
    );
    this.publishRegistrations(stored ?? []);
  }

  async setNotifications(formId: string, isEnabled: boolean): Promise<void> {
    const change = { formId, isEnabled };
    this.updateState({
      pendingChanges: [change, ...this.getState().pendingChanges],
    });
    try {
      await this.queue.runTask(() => this.applyChange(change));
    } finally {
      const { pendingChanges } = this.getState();
      this.updateState({
        pendingChanges: pendingChanges.filter(pending => pending !== change),
      });
    }
  }

  /** Renews expiring watches, and registers again those that ended with an expired session. */
  synchronizeWatches(): Promise<void> {
    return this.queue.runTask(async () => {
      const serverRegistrations = await this.dependencies.api.sendRequest(
        client => client.GET('/watches'),
      );
      this.storeRegistrations([
        ...this.listRegistrations(),
        ...serverRegistrations,
      ]);
      const registrations = this.listRegistrations();
      // Checking the permission can show a system prompt, which needs a reason.
      if (registrations.length === 0 && !this.getState().isPermissionDenied) {
        return;
      }
      await this.checkPermission();
      const currentFormIds = new Set(
        serverRegistrations
          .filter(entry => !isRenewalDue(entry))
          .map(entry => entry.formId),
      );
      for (const { formId } of registrations) {
        runInBackground(
          'reconcileWatch',
          this.queue.runTask(() =>
            this.reconcileWatch(formId, currentFormIds.has(formId)),
          ),
        );
      }
    });
  }

  private async applyChange({
    formId,
    isEnabled,
  }: SwitchChange): Promise<void> {
    if (!isEnabled) {
      await this.unregisterWatch(formId);
    } else if (await this.checkPermission()) {
      await this.registerWatch(formId);
    }
  }

  private async reconcileWatch(
    formId: string,
    isCurrent: boolean,
  ): Promise<void> {
    const { entitlement, formList } = this.dependencies;
    const { registrationsByFormId, isPermissionDenied } = this.getState();
    const isListed = formList.getState().some(form => form.formId === formId);
    const canRenew =
      registrationsByFormId.has(formId) && entitlement.getState().isPro;
    if (isPermissionDenied || !isListed) {
      await this.unregisterWatch(formId);
    } else if (!isCurrent && canRenew) {
      await this.registerWatch(formId);
    }
  }

  private async checkPermission(): Promise<boolean> {
    const isGranted = (await this.push.permission()) === 'granted';
    this.updateState({ isPermissionDenied: !isGranted });
    return isGranted;
  }

  private async registerWatch(formId: string): Promise<void> {
    const body = { formId, pushToken: await this.push.register() };
    try {
      const registration = await this.dependencies.api.sendRequest(client =>
        client.POST('/watches', { body }),
      );
      this.storeRegistrations([...this.listRegistrations(), registration]);
    } catch (error) {
      if (hasErrorCode(error, 'form_not_found')) {
        this.removeRegistration(formId);
      } else if (hasErrorCode(error, 'pro_required')) {
        await this.dependencies.entitlement.refreshEntitlement();
      }
      throw error;
    }
  }

  private async unregisterWatch(formId: string): Promise<void> {
    const registrationId =
      this.getState().registrationsByFormId.get(formId)?.id;
    if (registrationId === undefined) {
      return;
    }
    try {
      await this.dependencies.api.sendRequest(client =>
        client.DELETE('/watches/{registrationId}', {
          params: { path: { registrationId } },
        }),
      );
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
    this.removeRegistration(formId);
  }

  private listRegistrations(): WatchRegistration[] {
    return [...this.getState().registrationsByFormId.values()];
  }

  private removeRegistration(formId: string): void {
    this.storeRegistrations(
      this.listRegistrations().filter(entry => entry.formId !== formId),
    );
  }

  private storeRegistrations(registrations: WatchRegistration[]): void {
    this.publishRegistrations(registrations);
    runInBackground(
      'storeRegistrations',
      this.dependencies.storage.writeRecord(
        REGISTRATIONS_KEY,
        REGISTRATIONS_FORMAT,
        this.listRegistrations(),
      ),
    );
  }

  /** Of two registrations for one form, the later replaces the earlier. */
  private publishRegistrations(registrations: WatchRegistration[]): void {
    this.updateState({
      registrationsByFormId: new Map(
        registrations.map(entry => [entry.formId, entry]),
      ),
    });
  }

  private updateState(changes: Partial<WatchState>): void {
    this.setState({ ...this.getState(), ...changes });
  }
}
