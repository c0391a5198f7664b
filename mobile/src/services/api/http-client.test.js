import { AxiosError } from 'axios';
import { createStore } from '../../store';
import { createHttpClient } from './http-client';

function postWithReply(reply) {
  async function httpAdapter(config) {
    const response = { ...reply, headers: {}, config };
    if (reply.status >= 400) throw new AxiosError('failed', undefined, config, null, response);
    return response;
  }
  return createHttpClient({
    apiUrl: 'https://api.trofare.test',
    httpAdapter,
    store: createStore(),
  }).post('/fare-reports');
}

it("treats a carrier's top-up page as no connection", async () => {
  const reply = { status: 200, data: '<html>Buy a bundle</html>' };

  await expect(postWithReply(reply)).rejects.toMatchObject({ code: 'offline' });
});

it("treats a proxy's 403 page as retryable", async () => {
  const reply = { status: 403, data: '<html>Forbidden</html>' };

  await expect(postWithReply(reply)).rejects.toMatchObject({ isRetryable: true });
});

it("treats the server's own 403 as final", async () => {
  const reply = { status: 403, data: { error: { code: 'suspended' } } };

  await expect(postWithReply(reply)).rejects.toMatchObject({ isRetryable: false });
});
