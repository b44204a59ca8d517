import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../services/api/types';
import type { AccountContext } from '../services/serviceContext';
import { coalesceCalls } from '../utils/coalesceCalls';
import { Store } from '../utils/Store';
import { mergeCheckIns, type CheckIn, type CheckInsById } from './checkIn';
import { CheckInStorage } from './CheckInStorage';
import { MAX_CHANGES_PER_REQUEST, postCheckIns } from './postCheckIns';

type CheckInBatch = Schemas['CheckInBatch'];

export interface CheckInState {
  /** Includes the unsent changes. Everything in it is in storage. */
  checkIns: CheckInsById;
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
  private readonly pendingGuestIds = new Set<string>();
  private storageRead: Promise<void> | null = null;
  private cursor = 0;

  constructor(
    private readonly formId: string,
    private readonly context: Pick<AccountContext, 'api' | 'storage'>,
    private readonly onChangeRecorded: () => void,
  ) {
    super({
      checkIns: new Map(),
      unsentChanges: [],
      unreadableCount: 0,
      syncError: null,
    });
    this.storage = new CheckInStorage(context.storage, formId);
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
    const { checkIns, unsentChanges } = this.getState();
    this.updateState({
      checkIns: mergeCheckIns(checkIns, changes),
      unsentChanges: [...unsentChanges, ...changes],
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
    const merged = mergeCheckIns(this.getState().checkIns, received);
    await this.storage.writeConfirmedCheckIns(
      [...sent, ...received].map(
        change => merged.get(change.checkInId) ?? change,
      ),
      cursor,
    );
    await this.storage.deleteUnsentChanges(sent);
    this.cursor = cursor;
    // The state is read again, because a guest may have been checked in during the writes.
    const { checkIns, unsentChanges } = this.getState();
    this.updateState({
      checkIns: mergeCheckIns(checkIns, received),
      unsentChanges: unsentChanges.slice(sent.length),
    });
  }

  private async readStorage(): Promise<void> {
    const { confirmed, unsent, unreadableCount, cursor } =
      await this.storage.readCheckIns();
    this.cursor = cursor;
    this.updateState({
      checkIns: mergeCheckIns(new Map(), [...confirmed, ...unsent]),
      unsentChanges: unsent,
      unreadableCount,
    });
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
