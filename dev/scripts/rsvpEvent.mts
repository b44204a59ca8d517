import { readFileSync } from 'node:fs';
import type { FakeGoogleControl } from './FakeGoogleControl.mts';
import type { PreviewApp } from './PreviewApp.mts';

/** The answers to the seeded RSVP form, in its order. An empty one skips the question. */
export type Rsvp = [
  name: string,
  coming: string,
  party?: string,
  diet?: string,
];

const { form } = JSON.parse(readFileSync('dev/seed/forms/rsvp.json', 'utf8'));

function buildGoogleResponse(rsvp: Rsvp, index: number): object {
  const time = new Date(Date.UTC(2026, 0, 1, 0, 0, index)).toISOString();
  const answers = rsvp.flatMap((value, questionIndex) => {
    const { questionId } = form.items[questionIndex].questionItem.question;
    const textAnswers = { answers: [{ value }] };
    return value ? [[questionId, { questionId, textAnswers }]] : [];
  });
  return {
    responseId: `response-${index}`,
    createTime: time,
    lastSubmittedTime: time,
    answers: Object.fromEntries(answers),
  };
}

/** Stores the RSVP form with `rsvps` as its responses, and returns its id. */
export async function addRsvpForm(
  google: FakeGoogleControl,
  ownerEmail: string,
  rsvps: Rsvp[],
): Promise<string> {
  const responses = rsvps.map(buildGoogleResponse);
  return (await google.addForm(ownerEmail, form, { responses })).formId;
}

/** Starts on Home, with the RSVP form imported. */
export async function openCollectSheet(app: PreviewApp): Promise<void> {
  await app.pressButton(`More actions for ${form.info.title}`);
  await app.pressButton(/^Collect/);
  await app.page.getByRole('button', { name: /^Check-in/ }).waitFor();
}

/** A cold start that ends on the Check-in screen. */
export async function launchCheckIn(app: PreviewApp): Promise<void> {
  await app.launchApp();
  await openCollectSheet(app);
  await app.pressButton(/^Check-in/);
}

/** Signs in, imports the form and opens its Check-in screen for the first time. */
export async function openFirstCheckIn(
  app: PreviewApp,
  formId: string,
): Promise<void> {
  await app.launchSignedIn();
  await app.importForm(formId);
  await app.pressButton('Collect');
  await app.pressButton(/^Check-in/);
}
