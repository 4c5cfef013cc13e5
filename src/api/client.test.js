import { createTestServices } from '../../test/doubles/createTestServices';
import { createErrorResponder, dropRequest, stallRequest } from '../../test/doubles/FakeNetwork';
import { createTestMember, revokeToken } from '../../test/support/members';
import { installFakeTimers } from '../../test/support/time';
import { createRequestSender } from './client';

let member;
let network;
let onUnauthorized;
let sendRequest;

beforeEach(async () => {
  installFakeTimers();
  member = await createTestMember();
  const services = createTestServices();
  network = services.network;
  onUnauthorized = jest.fn();
  sendRequest = createRequestSender({
    ...services,
    token: member.credentials.token,
    onUnauthorized,
  });
});

test('sends the bearer token and resolves with the response body', async () => {
  expect(await sendRequest('get', '/me')).toMatchObject({ user: { id: member.id } });
});

test('rejects with the error code of the server', async () => {
  const response = sendRequest('post', '/friends/requests', {
    data: { username: member.username },
  });
  await expect(response).rejects.toMatchObject({ name: 'ApiError', code: 'self_request' });
});

test('rejects with the code offline when no response arrives', async () => {
  network.setOnline(false);
  await expect(sendRequest('get', '/me')).rejects.toMatchObject({ code: 'offline' });
});

test('rejects with the code timeout after 15 s', async () => {
  network.interceptRoute('GET /me', stallRequest);
  const onRejected = jest.fn();
  sendRequest('get', '/me').catch(onRejected);
  await jest.advanceTimersByTimeAsync(14999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('calls onUnauthorized for a 401', async () => {
  await revokeToken(member);
  await expect(sendRequest('get', '/me')).rejects.toThrow();
  expect(onUnauthorized).toHaveBeenCalledWith(expect.objectContaining({ code: 'unauthorized' }));
});

test.each([
  ['a timeout', stallRequest],
  ['a lost request', dropRequest],
  ['a 500', createErrorResponder(500, { code: 'internal_error' })],
  ['a 502 with an HTML body', createErrorResponder(502, '<h1>Bad Gateway</h1>')],
])('does not call onUnauthorized for %s', async (_description, handleRequest) => {
  network.interceptRoute('GET /me', handleRequest);
  const result = sendRequest('get', '/me').catch((error) => error);
  await jest.advanceTimersByTimeAsync(15000);
  expect(await result).toMatchObject({ name: 'ApiError' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
