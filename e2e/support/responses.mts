/** Imports the form and opens its Responses screen from the Editor. */
export async function openResponses(app, formId) {
  await app.importForm(formId);
  await app.pressButton(/^Responses/);
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}
