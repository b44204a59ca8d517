/** A socket that stays connecting until the test plays the server's part. */
export class FakeWebSocket {
  onopen = null;
  onmessage = null;
  onclose = null;
  readonly sentMessages = [];
  isClosed = false;

  constructor(readonly url: string) {}

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }
}
