import { once } from 'node:events';
import type { Schemas } from '../../src/services/api/types';
import type { StackUrls } from './temporaryStack.mts';
import { createTestSession } from './testSession.mts';

const MESSAGE_TIMEOUT_MS = 60_000;

export async function receiveMessage(socket: WebSocket): Promise<unknown> {
  const [event] = await once(socket, 'message', {
    signal: AbortSignal.timeout(MESSAGE_TIMEOUT_MS),
  });
  return JSON.parse(event.data);
}

/** One signed-in device without the app: its HTTP requests and its event socket. */
export class TestDevice {
  constructor(
    private readonly serverUrl: string,
    readonly accessToken: string,
  ) {}

  static async signIn(stack: StackUrls, email: string): Promise<TestDevice> {
    const { accessToken } = await createTestSession(stack, email);
    return new TestDevice(stack.serverUrl, accessToken);
  }

  async sendRequest<Body>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${this.accessToken}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${path} answered status=${response.status}: ${text}`,
      );
    }
    return JSON.parse(text || 'null');
  }

  watchForm(formId: string): Promise<Schemas['WatchRegistration']> {
    return this.sendRequest('POST', '/watches', { formId, pushToken: 'test' });
  }

  /** Resolves once the socket is authenticated. Node 20 needs `--experimental-websocket`. */
  async openSocket(): Promise<WebSocket> {
    const socket = new WebSocket(
      `${this.serverUrl.replace('http', 'ws')}/events`,
    );
    await once(socket, 'open');
    socket.send(
      JSON.stringify({ type: 'authenticate', accessToken: this.accessToken }),
    );
    await receiveMessage(socket);
    return socket;
  }
}
