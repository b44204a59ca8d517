import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../services/api/types';
import type { AccountContext } from '../services/serviceContext';
import { coalesceCalls } from '../utils/coalesceCalls';
import { Store, type Unsubscribe } from '../utils/Store';
import { mergeCheckIn, mergeCheckIns, type CheckIn } from './checkIn';
import { CheckInStorage } from './CheckInStorage';
import { MAX_CHANGES_PER_REQUEST, postCheckIns } from './postCheckIns';

type CheckInBatch = Schemas['CheckInBatch'];
type ChangeListener = (changedCheckIns: readonly CheckIn[]) => void;

interface CheckInState {
  unsentChanges: readonly CheckIn[];
  /** The number of corrupt records of unsent changes. */
  unreadableCount: number;
  /** The failure of the latest sync. */
  syncError: unknown;
}

/** A check-in and its undo count once. */
export function countUnsentCheckIns({ unsentChanges }: CheckInState): number {
  return new Set(unsentChanges.map(change => change.guestId)).size;
}

/** The check-ins of one form. */
export class CheckInStore extends Store<CheckInState> {
  private readonly storage: CheckInStorage;
  private readonly checkInsById = new Map<string, CheckIn>();
  private readonly changeListeners = new Set<ChangeListener>();
  private readonly pendingGuestIds = new Set<string>();
  private storageRead: Promise<void> | null = null;
  private cursor = 0;

  constructor(
    private readonly formId: string,
    private readonly context: Pick<AccountContext, 'api' | 'storage'>,
    private readonly onChangeRecorded: () => void,
  ) {
    super({ unsentChanges: [], unreadableCount: 0, syncError: null });
    this.storage = new CheckInStorage(context.storage, formId);
  }

  /** Includes the unsent changes. Every one of them is in storage. */
  listCheckIns(): CheckIn[] {
    return [...this.checkInsById.values()];
  }

  hasCheckIn(checkInId: string): boolean {
    return this.checkInsById.has(checkInId);
  }

  onCheckInsChanged(listener: ChangeListener): Unsubscribe {
    this.changeListeners.add(listener);
    return () => {
      this.changeListeners.delete(listener);
    };
  }

  loadFromStorage(): Promise<void> {
    this.storageRead ??= this.readStorage().catch(error => {
      this.storageRead = null;
      throw error;
    });
    return this.storageRead;
  }

  /** Resolves once the check-in is in storage, or to null for a second tap during that write. */
  async checkInGuest(guestId: string): Promise<CheckIn | null> {
    if (this.pendingGuestIds.has(guestId)) {
      return null;
    }
    const checkIn = {
      checkInId: createUuid(),
      guestId,
      checkedInAtMs: Date.now(),
      isUndone: false,
      isWalkIn: false,
      responseId: '',
    };
    this.pendingGuestIds.add(guestId);
    try {
      await this.recordChanges([checkIn]);
      return checkIn;
    } finally {
      this.pendingGuestIds.delete(guestId);
    }
  }

  /** A check-in of the same guest that this phone has not seen stays in force. */
  undoCheckIns(checkIns: readonly CheckIn[]): Promise<void> {
    return this.recordChanges(
      checkIns.map(checkIn => ({ ...checkIn, isUndone: true })),
    );
  }

  /** Publishes `changes` only after they are in storage. */
  async recordChanges(changes: readonly CheckIn[]): Promise<void> {
    await this.loadFromStorage();
    await this.storage.writeUnsentChanges(changes);
    this.applyChanges(changes);
    this.updateState({
      unsentChanges: [...this.getState().unsentChanges, ...changes],
    });
    this.onChangeRecorded();
  }

  async deleteUnreadableChanges(): Promise<void> {
    await this.storage.deleteUnreadableChanges();
    this.updateState({ unreadableCount: 0 });
  }

  /** Sends every unsent change and receives the other phones'. Resolves to the last reply. */
  syncCheckIns = coalesceCalls(async (): Promise<CheckInBatch> => {
    try {
      await this.loadFromStorage();
      let batch: CheckInBatch;
      do {
        batch = await this.exchangeBatch();
      } while (batch.hasMore || this.getState().unsentChanges.length > 0);
      this.setSyncError(null);
      return batch;
    } catch (error) {
      this.setSyncError(error);
      throw error;
    }
  });

  private async exchangeBatch(): Promise<CheckInBatch> {
    const sent = this.getState().unsentChanges.slice(
      0,
      MAX_CHANGES_PER_REQUEST,
    );
    const batch = await postCheckIns(this.context.api, this.formId, {
      checkIns: sent,
      cursor: this.cursor,
    });
    if (sent.length > 0 || batch.checkIns.length > 0) {
      await this.confirmBatch(sent, batch);
    }
    return batch;
  }

  private async confirmBatch(
    sent: readonly CheckIn[],
    { checkIns: received, cursor }: CheckInBatch,
  ): Promise<void> {
    await this.storage.writeConfirmedCheckIns(
      [...sent, ...received].map(change =>
        mergeCheckIn(this.checkInsById.get(change.checkInId), change),
      ),
      cursor,
    );
    await this.storage.deleteUnsentChanges(sent);
    this.cursor = cursor;
    this.applyChanges(received);
    // The state is read again, because a guest may have been checked in during the writes.
    this.updateState({
      unsentChanges: this.getState().unsentChanges.slice(sent.length),
    });
  }

  private async readStorage(): Promise<void> {
    const { confirmed, unsent, unreadableCount, cursor } =
      await this.storage.readCheckIns();
    this.cursor = cursor;
    this.applyChanges([...confirmed, ...unsent]);
    this.updateState({ unsentChanges: unsent, unreadableCount });
  }

  private applyChanges(changes: readonly CheckIn[]): void {
    const changedCheckIns = mergeCheckIns(this.checkInsById, changes);
    if (changedCheckIns.length > 0) {
      this.changeListeners.forEach(listener => listener(changedCheckIns));
    }
  }

  private setSyncError(syncError: unknown): void {
    if (syncError !== this.getState().syncError) {
      this.updateState({ syncError });
    }
  }

  private updateState(fields: Partial<CheckInState>): void {
    this.setState({ ...this.getState(), ...fields });
  }
}
