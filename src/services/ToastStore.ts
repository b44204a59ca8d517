import { Store } from '../utils/Store';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** The toast on screen. A new one replaces it. */
export class ToastStore extends Store<Toast | null> {
  constructor() {
    super(null);
  }

  showToast(toast: Toast): void {
    this.setState(toast);
  }

  dismissToast = (): void => this.setState(null);
}
