import { createSocketPushService } from '../../../src/platform/native/socketPushService';

const eventSocket = { onMessage: jest.fn() };
const push = createSocketPushService(eventSocket);

test('needs no system permission', async () => {
  expect(await push.permission()).toBe('granted');
});

test('delivers the messages of the event socket', () => {
  const message = { formId: 'form-1', isTapped: false };
  const handler = jest.fn();
  push.onMessage(handler);
  const [emitMessage] = eventSocket.onMessage.mock.lastCall;

  emitMessage(message);

  expect(handler).toHaveBeenCalledWith(message);
});
