async function readBody(response) {
  const contentType = response.headers.get('content-type') ?? 'text/plain';
  if (contentType.startsWith('application/json')) {
    return response.json();
  }
  return contentType.startsWith('text/') ? response.text() : Buffer.from(await response.arrayBuffer());
}

/**
 * sendRequest returns { status, headers, body } for any status. The methods named after HTTP verbs return the body, and
 * throw unless the status is 2xx. A body is JSON or a FormData.
 */
export function createHttpClient(baseUrl, token) {
  async function sendRequest(method, url, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + url, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
      redirect: 'manual',
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  async function fetchBody(method, url, body) {
    const response = await sendRequest(method, url, body);
    if (response.status >= 300) {
      throw new Error(`${method} ${url} returned ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  return {
    sendRequest,
    get: (url) => fetchBody('GET', url),
    post: (url, body) => fetchBody('POST', url, body),
    put: (url, body) => fetchBody('PUT', url, body),
    patch: (url, body) => fetchBody('PATCH', url, body),
    delete: (url) => fetchBody('DELETE', url),
  };
}

/** For `expect(response).toMatchObject(...)`. */
export function buildErrorResponse(status, code, fields) {
  return { status, body: { error: { code, ...(fields && { fields }) } } };
}

export function repeatConcurrently(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

export async function listItems(profile, url) {
  return (await profile.get(url)).items;
}
