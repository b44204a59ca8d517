import { createOtherOption } from '../../src/forms/itemDefaults';
import { buildChoiceQuestion, buildQuestion } from '../support/formBuilders';
import {
  buildJump,
  buildJumpOption,
  buildSectionBreak,
  createSession,
  enterAnswer,
  submitSession,
} from '../support/runnerBuilders';

const attendance = buildChoiceQuestion({
  id: 'attendance',
  options: [
    buildJumpOption('Yes', 'next'),
    buildJumpOption('No', 'closing'),
    buildJumpOption('Never', 'submit'),
    buildJumpOption('Maybe', 'deleted-section'),
    { ...createOtherOption(), jump: buildJump('closing') },
  ],
});
const meal = buildQuestion({ id: 'meal', title: 'Meal', required: true });
const seat = buildQuestion({ id: 'seat', title: 'Seat' });
const branchingItems = [
  attendance,
  buildSectionBreak('details'),
  meal,
  seat,
  buildSectionBreak('closing'),
];

function buildAfterSectionJump(sectionId, target) {
  return { afterSectionJumps: [{ sectionId, jump: buildJump(target) }] };
}

describe('jumps', () => {
  test.each([
    ['Yes', 1],
    ['No', 2],
    ['Never', null],
    ['Maybe', 1],
  ])('option %s leads to page index %s', (value, expected) => {
    const session = createSession(branchingItems);

    enterAnswer(session, attendance, value);

    expect(session.getNextPageIndex()).toBe(expected);
  });

  test('Other follows its own jump', () => {
    const session = createSession(branchingItems);

    session.getField(attendance).selectOther();

    expect(session.getNextPageIndex()).toBe(2);
  });

  test('an unanswered jump question leaves the after-section jump in force', () => {
    const rules = buildAfterSectionJump(null, 'submit');

    expect(createSession(branchingItems, rules).getNextPageIndex()).toBeNull();
  });

  test('an option jump overrides the after-section jump', () => {
    const rules = buildAfterSectionJump(null, 'submit');
    const session = createSession(branchingItems, rules);

    enterAnswer(session, attendance, 'No');

    expect(session.getNextPageIndex()).toBe(2);
  });

  test('the last answered jump question on a page wins', () => {
    const earlier = buildChoiceQuestion({
      type: 'dropdown',
      options: [buildJumpOption('Tea', 'submit')],
    });
    const session = createSession([earlier, ...branchingItems]);

    enterAnswer(session, attendance, 'No');
    enterAnswer(session, earlier, 'Tea');

    expect(session.getNextPageIndex()).toBe(2);
  });

  test('going back skips the pages that a jump skipped', () => {
    const session = createSession(branchingItems);
    enterAnswer(session, attendance, 'No');
    session.goToNextPage();

    session.goToPreviousPage();

    expect(session.getPageIndex()).toBe(0);
  });

  test('an abandoned branch is dropped, and its required question does not block', async () => {
    const session = createSession(branchingItems);
    enterAnswer(session, attendance, 'Yes');
    session.goToNextPage();
    enterAnswer(session, seat, 'Window');
    session.goToPreviousPage();
    enterAnswer(session, attendance, 'No');
    session.goToNextPage();

    const response = await submitSession(session);

    expect(response.answers).toEqual({ attendance: ['No'] });
    expect(response.pageHistory).toEqual([0, 2]);
  });
});

describe('a loop', () => {
  function completeLoop(items) {
    const session = createSession(
      items,
      buildAfterSectionJump('details', 'restart'),
    );
    enterAnswer(session, items[0], 'Yes');
    session.goToNextPage();
    enterAnswer(session, meal, 'Soup');
    session.goToNextPage();
    return session;
  }

  test('keeps the answers of every page that it passed', async () => {
    const session = completeLoop(branchingItems);
    enterAnswer(session, attendance, 'Never');

    expect(await submitSession(session)).toMatchObject({
      answers: { attendance: ['Never'], meal: ['Soup'] },
      pageHistory: [0, 1, 0],
    });
  });

  test('returns to an earlier page that became invalid on its second visit', async () => {
    const name = buildQuestion({ required: true });
    const session = completeLoop([name, ...branchingItems]);
    session.getField(name).clearAnswer();
    session.goToPreviousPage();

    expect(await submitSession(session)).toBeNull();
    expect(session.getPageIndex()).toBe(0);
  });
});

test('stays on a page with an error, and reports its first invalid question', () => {
  const session = createSession([seat, meal, buildSectionBreak('closing')]);

  session.goToNextPage();

  expect(session.getState()).toMatchObject({
    pageHistory: [0],
    firstInvalidItem: { itemId: meal.itemId },
  });
});

test('sends a typed email apart from the answers', async () => {
  const session = createSession([seat], {}, { emailCollection: 'typed' });
  enterAnswer(session, session.pages[0].items[0], ' ada@example.com ');

  const response = await submitSession(session);

  expect(response.email).toBe('ada@example.com');
  expect(response.answers).toEqual({});
});

test('requires a typed email', async () => {
  const session = createSession([seat], {}, { emailCollection: 'typed' });

  expect(await submitSession(session)).toBeNull();
});

test('rejects a typed email that is too long to be sent', async () => {
  const session = createSession([seat], {}, { emailCollection: 'typed' });
  const [emailItem] = session.pages[0].items;

  enterAnswer(session, emailItem, `${'a'.repeat(400)}@example.com`);

  expect(await submitSession(session)).toBeNull();
});

test('saves once when submitted twice at the same time', async () => {
  const session = createSession([seat]);
  const saveResponse = jest.fn().mockResolvedValue(undefined);

  await Promise.all([
    session.submitResponse(saveResponse),
    session.submitResponse(saveResponse),
  ]);

  expect(saveResponse).toHaveBeenCalledTimes(1);
});

describe('Other', () => {
  function answerWithOther(type) {
    const item = buildChoiceQuestion({
      type,
      options: ['Tea', createOtherOption()],
    });
    const field = createSession([item]).getField(item);
    field.selectOther();
    field.setOtherText('Cocoa ');
    field.selectValue('drink', 'Tea');
    return field.getAnswers();
  }

  test('is sent beside the ticked checkboxes', () => {
    expect(answerWithOther('checkbox')).toEqual({ drink: ['Tea', 'Cocoa'] });
  });

  test('is replaced by a later multiple choice option', () => {
    expect(answerWithOther('radio')).toEqual({ drink: ['Tea'] });
  });
});

describe('shuffled options', () => {
  const options = Array.from({ length: 30 }, (_, index) => `Option ${index}`);
  const item = buildChoiceQuestion({ options, shuffle: true });
  const listValues = session =>
    session
      .getField(item)
      .getDisplayedOptions()
      .map(option => option.value);

  test('are a permutation of the options', () => {
    const values = listValues(createSession([item]));

    expect(values).not.toEqual(options);
    expect(values.toSorted()).toEqual(options.toSorted());
  });

  test('keep their order during one response', () => {
    const session = createSession([item]);

    expect(listValues(session)).toEqual(listValues(session));
  });
});
