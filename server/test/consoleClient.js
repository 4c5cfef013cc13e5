/** A browser for the trainer console: it keeps cookies and the last page's CSRF token. */
export function createConsoleClient(api) {
  const cookies = {};
  let csrfToken;

  async function sendRequest(options) {
    const response = await api.app.inject({ ...options, cookies });
    for (const { name, value } of response.cookies) cookies[name] = value;
    csrfToken = /name="_csrf" value="([^"]+)"/.exec(response.body)?.[1] ?? csrfToken;
    return response;
  }

  const openPage = (url) => sendRequest({ url });

  function submitForm(url, fields) {
    return sendRequest({
      method: 'POST',
      url,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: new URLSearchParams({ _csrf: csrfToken, ...fields }).toString(),
    });
  }

  async function signIn() {
    await openPage('/trainer/sign-in');
    await submitForm('/trainer/sign-in', { email: 'trainer@example.com' });
    return submitForm('/trainer/verify', api.mails.at(-1));
  }

  return { cookies, openPage, submitForm, signIn };
}
