export const API_BASE_URL = 'https://api.test';

const ERROR_STATUSES = {
  session_expired: 401,
  form_not_found: 404,
  revision_conflict: 409,
  rate_limited: 429,
  provider_unavailable: 502,
};

export function buildErrorResponse(code, headers = {}) {
  const status = ERROR_STATUSES[code] ?? 400;
  return new Response(JSON.stringify({ code, message: 'scripted error' }), {
    status,
    headers,
  });
}

/** A reply that never arrives, so the request ends only when it is aborted. */
export const withholdReply = () => new Promise(() => {});

/** A stand-in for the server, at the level of `fetch`. Routes are written 'GET /forms/{formId}'. */
export class FakeApi {
  private readonly requests = [];
  private readonly routes = [];

  /** `handleRequest({params, query, body, headers})` returns a body, a Response, or nothing for 204. */
  setHandler(route, handleRequest, { count = Infinity } = {}) {
    this.routes.unshift({
      pattern: buildRoutePattern(route),
      handleRequest,
      count,
    });
  }

  rejectNextRequest(route, code, headers = {}) {
    this.setHandler(route, () => buildErrorResponse(code, headers), {
      count: 1,
    });
  }

  listRequests(route?) {
    return this.requests.filter(
      request => !route || buildRoutePattern(route).test(request.line),
    );
  }

  fetch = request =>
    new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () =>
        reject(new Error('Aborted')),
      );
      this.buildResponse(request).then(resolve, reject);
    });

  private async buildResponse(request) {
    const url = new URL(request.url);
    const line = `${request.method} ${url.pathname}`;
    const route = this.routes.find(
      ({ pattern, count }) => count > 0 && pattern.test(line),
    );
    if (route) {
      route.count -= 1;
    }
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const parsedRequest = {
      line,
      params: { ...route?.pattern.exec(line).groups },
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: isJson ? await request.json() : undefined,
    };
    this.requests.push(parsedRequest);
    if (!route) {
      return buildErrorResponse('not_found');
    }
    const result = await route.handleRequest(parsedRequest);
    if (result instanceof Response) {
      return result;
    }
    return result === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  }
}

function buildRoutePattern(route) {
  return new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
}
