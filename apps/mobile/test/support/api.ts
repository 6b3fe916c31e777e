async function requestJson(method: string, url: string, body?: object, headers = {}) {
  const content = body
    ? { headers: { ...headers, 'Content-Type': 'application/json' }, body: JSON.stringify(body) }
    : { headers };
  const response = await fetch(url, { method, ...content });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned status ${response.status}: ${text}`);
  }
  return text === '' ? undefined : JSON.parse(text);
}

/** Calls the API directly, not through the app. Resolves to the response body, and rejects for an error status. */
export function callApi(profile: { token: string } | null, method: string, path: string, body?: object) {
  const headers = profile ? { Authorization: `Bearer ${profile.token}` } : {};
  return requestJson(method, process.env.TEST_API_URL + path, body, headers);
}

export function callDevConsole(method: string, path: string, body?: object) {
  return requestJson(method, process.env.TEST_CONSOLE_URL + path, body);
}

/** Returns the first page of the list at `path`. */
export async function listItems(profile: { token: string }, path: string) {
  return (await callApi(profile, 'GET', path)).items;
}

/** Returns the e-mails sent to `address`, newest first. */
export async function listEmails(address: string) {
  return (await callDevConsole('GET', `/emails?to=${encodeURIComponent(address)}`)).items;
}

export async function getSignInCode(address: string): Promise<string> {
  const emails = await listEmails(address);
  return emails.find(({ subject }) => subject.includes('sign-in code')).subject.match(/\d{6}/)[0];
}

export async function getBalanceKobo(profile: { token: string }) {
  return (await callApi(profile, 'GET', '/wallet')).balanceKobo;
}
