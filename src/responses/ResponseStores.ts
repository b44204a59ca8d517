import { ResponseStore, type ResponseStoreDependencies } from './ResponseStore';

const MAX_STORE_COUNT = 3;

/** Keeps the stores of the most recently opened forms in memory. */
export class ResponseStores {
  /** Least recently used first. */
  private readonly storesByFormId = new Map<string, ResponseStore>();

  constructor(private readonly dependencies: ResponseStoreDependencies) {}

  /** A store keeps working after it is evicted, so a subscriber should hold on to it. */
  getStore(formId: string): ResponseStore {
    const store =
      this.storesByFormId.get(formId) ??
      new ResponseStore(formId, this.dependencies);
    this.storesByFormId.delete(formId);
    this.storesByFormId.set(formId, store);
    [...this.storesByFormId.keys()]
      .slice(0, -MAX_STORE_COUNT)
      .forEach(evictedId => this.storesByFormId.delete(evictedId));
    return store;
  }

  deleteResponses(formId: string): Promise<void> {
    this.storesByFormId.delete(formId);
    return this.dependencies.cache.deleteSnapshot(formId);
  }
}
