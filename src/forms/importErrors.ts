import {
  getErrorMessage,
  type ErrorMessages,
} from '../services/api/errorMessages';

const NOT_EDITABLE_MESSAGE = 'You can only import forms you can edit.';

const IMPORT_ERROR_MESSAGES: ErrorMessages = {
  form_not_importable: NOT_EDITABLE_MESSAGE,
  form_not_found: NOT_EDITABLE_MESSAGE,
  link_not_recognized: `${NOT_EDITABLE_MESSAGE} This isn’t a Google Forms link.`,
  invalid_request: 'That text is too long. Paste only the link.',
  import_search_incomplete:
    'Not found yet, and your Drive has more forms. Tap Import to keep looking.',
};

export function getImportErrorMessage(error: unknown): string {
  return getErrorMessage(error, IMPORT_ERROR_MESSAGES);
}
