import { Store } from '../utils/Store';

const THANK_YOU_DURATION_MS = 3_000;
const IDLE_TIMEOUT_MS = 120_000;
export const IDLE_WARNING_DURATION_MS = 20_000;

/** `waiting` lasts until a respondent first touches the screen. */
export type KioskPhase = 'waiting' | 'answering' | 'idleWarning' | 'thankYou';

interface KioskState {
  phase: KioskPhase;
  /** Increases whenever the form must be blank again. */
  resetCount: number;
}

/** The kiosk's timers: the thank-you message and the idle reset. */
export class KioskCycle extends Store<KioskState> {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor() {
    super({ phase: 'waiting', resetCount: 0 });
  }

  recordActivity = (): void => {
    if (this.getState().phase === 'thankYou') {
      return;
    }
    this.enterPhase(
      'answering',
      IDLE_TIMEOUT_MS - IDLE_WARNING_DURATION_MS,
      () =>
        this.enterPhase(
          'idleWarning',
          IDLE_WARNING_DURATION_MS,
          this.resetForm,
        ),
    );
  };

  showThankYou = (): void => {
    this.enterPhase('thankYou', THANK_YOU_DURATION_MS, this.resetForm);
  };

  resetForm = (): void => {
    this.cancelTimer();
    this.setState({
      phase: 'waiting',
      resetCount: this.getState().resetCount + 1,
    });
  };

  cancelTimer = (): void => {
    clearTimeout(this.timer);
  };

  private enterPhase(
    phase: KioskPhase,
    durationMs: number,
    onTimeout: () => void,
  ): void {
    this.cancelTimer();
    this.timer = setTimeout(onTimeout, durationMs);
    if (phase !== this.getState().phase) {
      this.setState({ ...this.getState(), phase });
    }
  }
}
