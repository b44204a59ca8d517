import { AttendanceIndex } from '../../src/checkin/AttendanceIndex';
import { buildGuests } from '../../src/checkin/guests';
import { getGuestName } from '../../src/checkin/guestText';
import { listAnswerFields } from '../../src/responses/answerFields';
import { buildChoiceQuestion, buildQuestion } from './formBuilders';
import { createRunnerPlatform } from './renderRunner';
import { SUBMIT_ROUTE } from './submissions';
import { RESPONSES_ROUTE } from './responseBuilders';
import { startServices } from './startServices';

export const FORM_ID = 'form-1';
export const CHECK_IN_ROUTE = 'POST /forms/{formId}/checkIns';

const RSVP_ITEMS = [
  buildQuestion({ id: 'name', title: 'Full name' }),
  buildChoiceQuestion({
    id: 'coming',
    title: 'Will you attend?',
    options: ['Yes', 'No'],
  }),
  buildQuestion({ id: 'diet', title: 'Dietary needs' }),
];
export const RSVP_FIELDS = listAnswerFields(RSVP_ITEMS);
export const RSVP_SETUP = {
  nameQuestionId: 'name',
  detailQuestionIds: ['diet'],
  coming: { questionId: 'coming', values: ['Yes'] },
};

export function buildRsvp(name, { coming = 'Yes', diet = '' } = {}) {
  return { name: [name], coming: [coming], diet: [diet] };
}

/** The server and Google for one RSVP form, shared by every phone of a test. */
export class FakeEventServer {
  responses = [];
  hasLinkingFailed = false;
  private readonly changeLog = [];
  private readonly checkInsById = new Map();
  private readonly responseIdsByLocalId = new Map();

  /** The responses get the ids 'response-0', 'response-1' and so on. */
  constructor(rsvps = [buildRsvp('Amara'), buildRsvp('Bao')]) {
    rsvps.forEach(answers => this.addResponse(answers));
  }

  addResponse(answers) {
    const responseId = `response-${this.responses.length}`;
    const submittedAt = '2027-01-09T10:00:00.000000Z';
    this.responses.push({ responseId, submittedAt, answers });
    return responseId;
  }

  listCheckIns() {
    return [...this.checkInsById.values()];
  }

  async createPlatform(options = {}) {
    const platform = await createRunnerPlatform({
      items: RSVP_ITEMS,
      ...options,
    });
    platform.api.setHandler(CHECK_IN_ROUTE, this.handleSync);
    platform.api.setHandler(SUBMIT_ROUTE, this.handleSubmission);
    platform.api.setHandler(RESPONSES_ROUTE, () => ({
      responses: this.responses,
      cursor: 'cursor',
      cutoff: '',
      hasMore: false,
      isReset: true,
    }));
    return platform;
  }

  handleSync = ({ body }) => {
    [...body.checkIns, ...this.listCheckIns()].forEach(this.applyChange);
    const checkIns = this.changeLog.slice(body.cursor, body.cursor + 500);
    const cursor = body.cursor + checkIns.length;
    return {
      checkIns,
      cursor,
      hasMore: cursor < this.changeLog.length,
      hasLinkingFailed: this.hasLinkingFailed,
    };
  };

  handleSubmission = ({ body: { localId, answers } }) => {
    if (!this.responseIdsByLocalId.has(localId)) {
      this.responseIdsByLocalId.set(localId, this.addResponse(answers));
    }
    return { localId, status: 'delivered' };
  };

  private applyChange = change => {
    const stored = this.checkInsById.get(change.checkInId);
    const isUndone = change.isUndone || Boolean(stored?.isUndone);
    const responseId = this.hasLinkingFailed
      ? ''
      : (this.responseIdsByLocalId.get(change.checkInId) ?? '');
    if (stored?.isUndone !== isUndone || stored.responseId !== responseId) {
      this.changeLog.push({ ...change, isUndone, responseId });
      this.checkInsById.set(change.checkInId, this.changeLog.at(-1));
    }
  };
}

/** Launches the app's services on `platform`, without React. */
export async function startPhone(platform) {
  const services = await startServices(platform);
  const store = services.checkIns.getStore(FORM_ID);
  const guestList = services.guestLists.getStore(FORM_ID);
  return { ...services, store, guestList };
}

/** Returns what the phone's list shows, such as ['Amara: arrived', 'Bao: expected']. */
export function describeGuests({ store, guestList }) {
  const { snapshot, walkIns } = guestList.getState();
  const { expectedGuests, getArrival } = new AttendanceIndex(
    buildGuests(snapshot.responses, RSVP_SETUP, RSVP_FIELDS),
    buildGuests(walkIns, RSVP_SETUP, RSVP_FIELDS),
    store.listCheckIns(),
  ).getAttendance();
  return expectedGuests.map(
    guest =>
      `${getGuestName(guest)}: ${getArrival(guest) ? 'arrived' : 'expected'}`,
  );
}

export function corruptRecords(platform, keyPart) {
  const { entries } = platform.keyValueStorage;
  [...entries.keys()]
    .filter(key => key.includes(keyPart))
    .forEach(key => entries.set(key, '{'));
}
