type Json = Record<string, unknown>;

export interface StoredFormLinks {
  formId: string;
  responderUri: string;
  shortCode: string;
}

interface LoggedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  email: string | null;
  body: string;
}

const OPEN_PUBLISH_SETTINGS = {
  publishState: { isPublished: true, isAcceptingResponses: true },
};

/** A client for the `/_control` routes of the fake Google. Bodies are in Google's JSON. */
export class FakeGoogleControl {
  constructor(readonly url: string) {}

  /** Stores a form that is published and accepting, unless `form` says otherwise. */
  addForm(
    ownerEmail: string,
    form: Json,
    options: Json = {},
  ): Promise<StoredFormLinks> {
    return this.sendRequest('POST', '/forms', {
      ownerEmail,
      form: { publishSettings: OPEN_PUBLISH_SETTINGS, ...form },
      ...options,
    });
  }

  getForm(formId: string): Promise<{ form: Json; responses: Json[] }> {
    return this.sendRequest('GET', `/forms/${formId}`);
  }

  /** Replaces top-level fields, as an edit in the web editor would. */
  editForm(formId: string, fields: Json): Promise<void> {
    return this.sendRequest('PATCH', `/forms/${formId}`, fields);
  }

  deleteForm(formId: string): Promise<void> {
    return this.sendRequest('DELETE', `/forms/${formId}`);
  }

  addResponse(
    formId: string,
    answers: Record<string, string[]>,
    email?: string,
  ): Promise<Json> {
    return this.sendRequest('POST', `/forms/${formId}/responses`, {
      answers,
      email,
    });
  }

  replaceResponses(formId: string, responses: Json[]): Promise<void> {
    return this.sendRequest('PUT', `/forms/${formId}/responses`, { responses });
  }

  addFault(fault: Json): Promise<void> {
    return this.sendRequest('POST', '/faults', fault);
  }

  clearFaults(): Promise<void> {
    return this.sendRequest('DELETE', '/faults');
  }

  listRequests(): Promise<LoggedRequest[]> {
    return this.sendRequest('GET', '/requests');
  }

  getEditorUrl(formId: string): string {
    return `${this.url}/forms/d/${formId}/edit`;
  }

  async sendRequest<Body>(
    method: string,
    path: string,
    body?: Json,
  ): Promise<Body> {
    const response = await fetch(`${this.url}/_control${path}`, {
      method,
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `${method} /_control${path} answered status=${response.status}`,
      );
    }
    return response.json();
  }
}
