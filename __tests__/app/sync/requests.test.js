import {once} from 'node:events';
import {createServer} from 'node:http';
import {REQUEST_TIMEOUT_MS} from '~services/timeout';
import {
  createTestAdapters,
  createTestDevice,
} from '~support/app/createTestDevice';
import {server, signInAs} from '~support/app/server';
import {registerTestCleanup} from '~support/app/testCleanup';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function createSignedInBackend() {
  const adapters = createTestAdapters(device);
  registerTestCleanup(adapters.backend.close);
  await signInAs(adapters, {uid: device.appName});
  return adapters.backend;
}

/** Jest's fake timers would also stop the timers of the SDK's connections. */
function expireRequestTimers() {
  const setRealTimeout = setTimeout;
  const spy = jest
    .spyOn(global, 'setTimeout')
    .mockImplementation((callback, delayMs, ...args) =>
      setRealTimeout(
        callback,
        delayMs === REQUEST_TIMEOUT_MS ? 0 : delayMs,
        ...args,
      ),
    );
  registerTestCleanup(() => spy.mockRestore());
}

test.each([
  ['runOperation', 'getServerTime', 'deadline-exceeded'],
  [
    'writeRecords',
    [{table: 'clients', recordId: 'client-1', changes: {}}],
    'request exceeded REQUEST_TIMEOUT_MS (30000)',
  ],
])(
  '%s rejects after REQUEST_TIMEOUT_MS',
  async (method, argument, expectedMessage) => {
    const backend = await createSignedInBackend();
    device.network.setMode('hanging');
    expireRequestTimers();

    await expect(backend[method](argument)).rejects.toMatchObject({
      code: 'needs-connection',
      message: expectedMessage,
    });
  },
);

// The Functions emulator accepts every ID token.
describe('with a server that rejects ID tokens', () => {
  async function startFunctionServer(isValidToken) {
    const functionServer = createServer(({headers}, response) => {
      const isValid = isValidToken(headers.authorization);
      const body = isValid ? {result: 1} : {error: {status: 'UNAUTHENTICATED'}};
      response.writeHead(isValid ? 200 : 401).end(JSON.stringify(body));
    });
    const {host, ports} = device.network.addresses;
    await once(functionServer.listen(0, host), 'listening');
    registerTestCleanup(() => functionServer.close());
    ports.functions = functionServer.address().port;
  }

  test('repeats the operation with a refreshed ID token', async () => {
    await startFunctionServer(token =>
      Buffer.from(token.split('.')[1], 'base64url').includes('isRefreshed'),
    );
    const backend = await createSignedInBackend();
    await server.auth.setCustomUserClaims(device.appName, {isRefreshed: true});

    expect(await backend.runOperation('getServerTime')).toBe(1);
  });

  test('fails after one repetition', async () => {
    const isValidToken = jest.fn(() => false);
    await startFunctionServer(isValidToken);
    const backend = await createSignedInBackend();

    await expect(backend.runOperation('getServerTime')).rejects.toMatchObject({
      code: 'server-error',
    });
    expect(isValidToken).toHaveBeenCalledTimes(2);
  });
});
