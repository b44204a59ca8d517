import { createContext, useContext, useState, type ReactNode } from 'react';
import { Store } from '../../utils/Store';

/** iOS presents one modal per parent, so a sheet holds this lock until it has fully closed. */
class SheetLock extends Store<string | null> {
  constructor() {
    super(null);
  }

  acquireLock(sheetId: string): void {
    this.setState(this.getState() ?? sheetId);
  }

  releaseLock(sheetId: string): void {
    if (this.getState() === sheetId) {
      this.setState(null);
    }
  }

  waitUntilReleased = (): Promise<void> =>
    new Promise(resolve => {
      if (this.getState() === null) {
        resolve();
        return;
      }
      const unsubscribe = this.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
}

const SheetLockContext = createContext<SheetLock | null>(null);

/** Sheets in one layer take turns. Each sheet's content is a new layer, so a nested one stacks. */
export function SheetLayer({ children }: { children: ReactNode }): ReactNode {
  const [lock] = useState(() => new SheetLock());
  return <SheetLockContext value={lock}>{children}</SheetLockContext>;
}

export function useSheetLock(): SheetLock {
  const lock = useContext(SheetLockContext);
  if (!lock) {
    throw new Error('useSheetLock requires a SheetLayer');
  }
  return lock;
}

/** Await the returned function after closing a sheet, before opening a system picker or share sheet. */
export function useWaitUntilSheetCloses(): () => Promise<void> {
  return useSheetLock().waitUntilReleased;
}
