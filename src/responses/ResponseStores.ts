import { ResponseStore, type ResponseStoreDependencies } from './ResponseStore';

const MAX_STORE_COUNT = 3;

/** Keeps the stores of the most recently opened forms in memory. */
export class ResponseStores {
  /** Least recently used first. */
  private readonly storesByFormId = new Map<string, ResponseStore>();
  /** Never evicted, because an evicted store can still be loading. */
  private readonly controllersByFormId = new Map<string, AbortController>();

  constructor(
    private readonly dependencies: Omit<ResponseStoreDependencies, 'signal'>,
  ) {}

  /** A store keeps working after it is evicted, so a subscriber should hold on to it. */
  getStore(formId: string): ResponseStore {
    const store = this.storesByFormId.get(formId) ?? this.createStore(formId);
    this.storesByFormId.delete(formId);
    this.storesByFormId.set(formId, store);
    [...this.storesByFormId.keys()]
      .slice(0, -MAX_STORE_COUNT)
      .forEach(evictedId => this.storesByFormId.delete(evictedId));
    return store;
  }

  /** Also aborts a running load, which would store the responses again. */
  deleteResponses(formId: string): Promise<void> {
    this.controllersByFormId.get(formId)?.abort();
    this.controllersByFormId.delete(formId);
    this.storesByFormId.delete(formId);
    return this.dependencies.cache.deleteSnapshot(formId);
  }

  abortLoads(): void {
    this.controllersByFormId.forEach(controller => controller.abort());
  }

  private createStore(formId: string): ResponseStore {
    const controller =
      this.controllersByFormId.get(formId) ?? new AbortController();
    this.controllersByFormId.set(formId, controller);
    return new ResponseStore(formId, {
      ...this.dependencies,
      signal: controller.signal,
    });
  }
}
