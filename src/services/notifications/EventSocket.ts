import * as v from 'valibot';
import type {
  PushMessage,
  PushMessageSource,
} from '../../platform/PushService';
import { logError, runInBackground } from '../../utils/logging';
import type { Unsubscribe } from '../../utils/Store';
import type { AccountContext } from '../serviceContext';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const REPLY_TIMEOUT_MS = 15_000;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const SESSION_EXPIRED_CLOSE_CODE = 4401;

const serverMessageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('ready') }),
    v.object({ type: v.literal('newResponse'), formId: v.string() }),
  ]),
);

/** The jitter keeps devices from all reconnecting at once after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return maxDelayMs * (1 - Math.random() / 2);
}

/** The client of the server's `/events` WebSocket. While enabled, it keeps one connection open. */
export class EventSocket implements PushMessageSource {
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private socket: WebSocket | null = null;
  /** The one pending step: a reply timeout, the next heartbeat or a reconnect. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isEnabled = false;
  private isAuthenticated = false;

  constructor(
    private readonly context: Pick<AccountContext, 'api' | 'platform'>,
  ) {}

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => {
      this.handlers.delete(handler);
    };
  }

  /** Enable it only while the session has tokens. */
  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    if (isEnabled) {
      this.openSocket();
    } else {
      this.closeSocket();
    }
  }

  private openSocket(): void {
    const { platform, api } = this.context;
    const accessToken = api.tokens.getAccessToken();
    const url = `${platform.apiBaseUrl.replace(/^http/, 'ws')}/events`;
    this.socket = platform.network.openWebSocket(url);
    this.isAuthenticated = false;
    // The token is a message, because proxies log URLs.
    this.socket.onopen = () =>
      this.sendMessage({ type: 'authenticate', accessToken });
    this.socket.onmessage = event => this.handleMessage(event.data);
    this.socket.onclose = event => {
      this.scheduleReconnect();
      // This device's own sign-out closes an authenticated socket with the same code. A refresh
      // would then report an expired session before the sign-out has finished.
      if (event.code === SESSION_EXPIRED_CLOSE_CODE && !this.isAuthenticated) {
        runInBackground(
          'refreshAccessToken',
          api.tokens.refreshAccessToken(accessToken),
        );
      }
    };
    this.setTimer(() => this.scheduleReconnect(), REPLY_TIMEOUT_MS);
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  /** A dead mobile connection reports no error, so a missing reply counts as one. */
  private sendMessage(message: Record<string, string>): void {
    this.socket?.send(JSON.stringify(message));
    this.setTimer(() => this.scheduleReconnect(), REPLY_TIMEOUT_MS);
  }

  private handleMessage(data: unknown): void {
    const result = v.safeParse(serverMessageSchema, data);
    if (!result.success) {
      logError('handleMessage', v.summarize(result.issues));
    } else if (result.output.type === 'ready') {
      this.isAuthenticated = true;
      this.setTimer(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    } else {
      const message = { formId: result.output.formId, isTapped: false };
      this.handlers.forEach(handler => handler(message));
    }
  }

  private sendHeartbeat(): void {
    // Only a connection that has lasted resets the backoff.
    this.failureCount = 0;
    this.sendMessage({ type: 'heartbeat' });
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.setTimer(
      () => this.openSocket(),
      getReconnectDelayMs(this.failureCount),
    );
    this.failureCount += 1;
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
