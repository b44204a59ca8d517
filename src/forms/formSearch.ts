import { normalizeSearchText } from '../utils/text';
import { getDisplayTitle, type FormRef } from './formRef';

const normalizedTitles = new WeakMap<FormRef, string>();

/** Returns the forms whose title contains every word of `query`, ignoring case and accents. */
export function searchFormRefs(
  formRefs: readonly FormRef[],
  query: string,
): readonly FormRef[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return formRefs;
  }
  const words = normalizedQuery.split(' ');
  return formRefs.filter(formRef => {
    const title = getNormalizedTitle(formRef);
    return words.every(word => title.includes(word));
  });
}

function getNormalizedTitle(formRef: FormRef): string {
  let title = normalizedTitles.get(formRef);
  if (title === undefined) {
    title = normalizeSearchText(getDisplayTitle(formRef));
    normalizedTitles.set(formRef, title);
  }
  return title;
}
