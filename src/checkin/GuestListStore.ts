import type { FormCache } from '../forms/FormCache';
import type { ResponseState } from '../responses/ResponseStore';
import type { ResponseStores } from '../responses/ResponseStores';
import { ApiError } from '../services/api/ApiError';
import { coalesceCalls } from '../utils/coalesceCalls';
import { logError } from '../utils/logging';
import { Store } from '../utils/Store';
import type { CheckInStores } from './CheckInStores';
import type { GuestListStorage, StoredGuestList } from './GuestListStorage';
import type { GuestAnswers } from './guests';
import type { GuestListSetup } from './setup';

export interface GuestListState extends StoredGuestList {
  /** False when `snapshot` could not be written, so a restart would lose it. */
  isStored: boolean;
  /** The failure of the latest refresh. The snapshot stays set. */
  refreshError: unknown;
}

export interface GuestListDependencies {
  formCache: FormCache;
  responses: ResponseStores;
  checkIns: CheckInStores;
  storage: GuestListStorage;
}

/** The set-up and the answers from which the guests of one form are listed. */
export class GuestListStore extends Store<GuestListState> {
  private isLoaded = false;

  constructor(
    private readonly formId: string,
    private readonly dependencies: GuestListDependencies,
  ) {
    super({
      setup: null,
      snapshot: null,
      walkIns: [],
      isStored: true,
      refreshError: null,
    });
  }

  /** Publishes the stored list without waiting for a request, and then the current one. */
  refreshGuestList = coalesceCalls(async (): Promise<void> => {
    this.updateState({ refreshError: null });
    try {
      await this.loadFromStorage();
      const responseStore = this.dependencies.responses.getStore(this.formId);
      await responseStore.refreshFormAndResponses();
      const responseState = responseStore.getState();
      await this.linkWalkIns();
      await this.storeSnapshot(responseState);
    } catch (error) {
      this.updateState({ refreshError: error });
      throw error;
    }
  });

  async saveSetup(setup: GuestListSetup): Promise<void> {
    await this.dependencies.storage.writeSetup(this.formId, setup);
    this.updateState({ setup });
  }

  async saveWalkIn(walkIn: GuestAnswers): Promise<void> {
    await this.dependencies.storage.writeWalkIn(this.formId, walkIn);
    this.updateState({
      walkIns: mergeWalkIns(this.getState().walkIns, [walkIn]),
    });
  }

  private async loadFromStorage(): Promise<void> {
    if (this.isLoaded) {
      return;
    }
    const { storage, formCache, checkIns, responses } = this.dependencies;
    const [stored] = await Promise.all([
      storage.readGuestList(this.formId),
      formCache.loadForm(this.formId),
      checkIns.getStore(this.formId).loadFromStorage(),
    ]);
    this.isLoaded = true;
    this.updateState({
      ...stored,
      walkIns: mergeWalkIns(stored.walkIns, this.getState().walkIns),
    });
    if (!stored.snapshot) {
      // An owner who has only opened Responses can still start Check-in with no signal.
      const responseStore = responses.getStore(this.formId);
      await responseStore.loadFromCache();
      await this.storeSnapshot(responseStore.getState());
    }
  }

  /** A walk-in's response must not be listed before its link is known, or they would show twice. */
  private async linkWalkIns(): Promise<void> {
    const checkInStore = this.dependencies.checkIns.getStore(this.formId);
    const checkIns = checkInStore.listCheckIns();
    if (checkIns.some(checkIn => checkIn.isWalkIn && !checkIn.responseId)) {
      const { hasLinkingFailed } = await checkInStore.syncCheckIns();
      if (hasLinkingFailed) {
        throw new ApiError(
          'provider_unavailable',
          `walk-ins of formId=${this.formId} are not linked`,
        );
      }
    }
  }

  /** Ignores an incomplete load. With full storage, the list still works until the app closes. */
  private async storeSnapshot({
    responses,
    updatedAtMs,
  }: ResponseState): Promise<void> {
    if (updatedAtMs === null) {
      return;
    }
    const snapshot = { responses, updatedAtMs };
    const previous = this.getState().snapshot;
    try {
      await this.dependencies.storage.writeSnapshot(
        this.formId,
        snapshot,
        previous,
      );
      this.updateState({ snapshot, isStored: true });
    } catch (error) {
      logError('storeSnapshot', error);
      this.updateState({ snapshot, isStored: false });
    }
  }

  private updateState(fields: Partial<GuestListState>): void {
    this.setState({ ...this.getState(), ...fields });
  }
}

function mergeWalkIns(
  older: readonly GuestAnswers[],
  newer: readonly GuestAnswers[],
): GuestAnswers[] {
  const walkIns = [...older, ...newer];
  return [...new Map(walkIns.map(row => [row.responseId, row])).values()];
}
