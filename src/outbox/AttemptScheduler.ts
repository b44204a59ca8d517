import { runInBackground } from '../utils/logging';

// More than one, so that a request that hangs does not hold up the rest.
const MAX_CONCURRENT_ATTEMPT_COUNT = 3;

type Timer = ReturnType<typeof setTimeout>;

/** Runs due attempts in order. Its delays are relative, so setting the clock does not move them. */
export class AttemptScheduler {
  private readonly dueLocalIds = new Set<string>();
  private readonly timersByLocalId = new Map<string, Timer>();
  private pauseTimer: Timer | undefined;
  private activeAttemptCount = 0;
  isStopped = false;

  constructor(
    private readonly canSend: () => boolean,
    private readonly runAttempt: (localId: string) => Promise<void>,
  ) {}

  /** Replaces the attempt that is scheduled for `localId`, if any. */
  scheduleAttempt(localId: string, delayMs = 0): void {
    clearTimeout(this.timersByLocalId.get(localId));
    this.timersByLocalId.delete(localId);
    if (this.isStopped) {
      return;
    }
    if (delayMs > 0) {
      const timer = setTimeout(() => this.scheduleAttempt(localId), delayMs);
      this.timersByLocalId.set(localId, timer);
    } else {
      this.dueLocalIds.add(localId);
      this.startDueAttempts();
    }
  }

  /** A rate limit applies to the account, so every attempt waits for it. */
  pauseAttempts(durationMs: number): void {
    clearTimeout(this.pauseTimer);
    if (!this.isStopped) {
      this.pauseTimer = setTimeout(() => this.resumeAttempts(), durationMs);
    }
  }

  resumeAttempts(): void {
    clearTimeout(this.pauseTimer);
    this.pauseTimer = undefined;
    this.startDueAttempts();
  }

  stopAttempts(): void {
    this.isStopped = true;
    this.dueLocalIds.clear();
    this.timersByLocalId.forEach(timer => clearTimeout(timer));
    clearTimeout(this.pauseTimer);
  }

  private startDueAttempts(): void {
    for (const localId of this.dueLocalIds) {
      if (!this.canStartAttempt()) {
        return;
      }
      this.dueLocalIds.delete(localId);
      this.activeAttemptCount += 1;
      const attempt = this.runAttempt(localId).finally(() => {
        this.activeAttemptCount -= 1;
        this.startDueAttempts();
      });
      runInBackground('runAttempt', attempt);
    }
  }

  private canStartAttempt(): boolean {
    return (
      this.pauseTimer === undefined &&
      this.activeAttemptCount < MAX_CONCURRENT_ATTEMPT_COUNT &&
      this.canSend()
    );
  }
}
