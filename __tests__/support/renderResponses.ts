import { screen } from '@testing-library/react-native';
import { createFakePlatform } from './fakePlatform';
import { buildChoiceQuestion, buildForm, buildQuestion } from './formBuilders';
import { renderApp } from './renderApp';
import {
  buildResponse,
  buildResponseBatch,
  RESPONSES_ROUTE,
} from './responseBuilders';
import { storeForms } from './storedForms';

const SURVEY = buildForm({
  items: [buildChoiceQuestion(), buildQuestion()],
});
export const SURVEY_RESPONSES = [
  buildResponse(0, { answers: { drink: ['Tea'], name: ['Ada'] } }),
  buildResponse(1, { answers: { drink: ['Coffee'], name: ['Bob'] } }),
  buildResponse(2, { answers: { drink: ['Tea'], name: ['Chloé'] } }),
];

export function serveResponses(platform, responses) {
  platform.api.setHandler(RESPONSES_ROUTE, () => buildResponseBatch(responses));
}

export async function createResponsesPlatform({
  form = SURVEY,
  responses = SURVEY_RESPONSES,
  formRefFields = {},
} = {}) {
  const platform = createFakePlatform();
  await storeForms(platform, [form], formRefFields);
  platform.api.setHandler('GET /forms/{formId}', () => form);
  serveResponses(platform, responses);
  return platform;
}

export async function renderResponses(platform) {
  const route = { name: 'Responses', params: { formId: SURVEY.formId } };
  const app = await renderApp({ platform, route });
  const pressControl = async (role, name) =>
    app.user.press(await screen.findByRole(role, { name }));
  return { ...app, pressControl };
}

export async function renderLoadedResponses(platform?) {
  const app = await renderResponses(
    platform ?? (await createResponsesPlatform()),
  );
  await screen.findByText(/^Updated today/);
  return app;
}
