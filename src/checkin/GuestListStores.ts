import { GuestListStore, type GuestListDependencies } from './GuestListStore';

export class GuestListStores {
  private readonly storesByFormId = new Map<string, GuestListStore>();

  constructor(private readonly dependencies: GuestListDependencies) {}

  getStore(formId: string): GuestListStore {
    const store =
      this.storesByFormId.get(formId) ??
      new GuestListStore(formId, this.dependencies);
    this.storesByFormId.set(formId, store);
    return store;
  }
}
