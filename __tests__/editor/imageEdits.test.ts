import { buildUpdateEdit } from '../../src/editor/edits';
import { buildDuplicateEdit } from '../../src/editor/itemCopies';
import { openSession } from '../support/editorSession';
import { buildQuestion } from '../support/formBuilders';

const EXPIRED_URI = 'https://images.test/expired';
const RENEWED_URI = 'https://images.test/renewed';

function buildImageQuestion(uri, altText = 'Map') {
  return { ...buildQuestion(), image: { uri, altText } };
}

/** Opens a session, after which Google renews the URI of the question's image. */
async function openExpiredImageSession() {
  const item = buildImageQuestion(EXPIRED_URI);
  const context = await openSession({ items: [item] });
  const { server } = context;
  server.form = { ...server.form, items: [buildImageQuestion(RENEWED_URI)] };
  return { ...context, item };
}

function buildAltTextEdit(item, altText) {
  return buildUpdateEdit(item, buildImageQuestion(item.image.uri, altText));
}

test('duplicates an image from its current URI', async () => {
  const { session, server, item, getItems, waitUntilIdle } =
    await openExpiredImageSession();

  session.submitEdit(buildDuplicateEdit(getItems(), item));
  await waitUntilIdle();

  expect(server.form.items[1].image.uri).toBe(RENEWED_URI);
});

test('does not replace an image when only its description changes', async () => {
  const { session, server, item, waitUntilIdle } =
    await openExpiredImageSession();
  session.queue.requestRead();

  session.submitEdit(buildAltTextEdit(item, 'Venue map'));
  await waitUntilIdle();

  expect(server.form.items[0].image).toEqual({
    uri: RENEWED_URI,
    altText: 'Venue map',
  });
});

test('undoes a change of an image description', async () => {
  const item = buildImageQuestion(RENEWED_URI);
  const { session, server, waitUntilIdle } = await openSession({
    items: [item],
  });
  session.submitEdit(buildAltTextEdit(item, 'Venue map'));

  session.undoLastEdit();
  await waitUntilIdle();

  expect(server.form.items).toEqual([item]);
});

test('offers no Undo after an image is removed', async () => {
  const item = buildImageQuestion(RENEWED_URI);
  const { session } = await openSession({ items: [item] });

  session.submitEdit(buildUpdateEdit(item, { ...item, image: null }));

  expect(session.history.getState()).toEqual([]);
});
