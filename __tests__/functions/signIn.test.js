import * as logger from 'firebase-functions/logger';
import {MINUTE_MS, SECOND_MS} from '~domain/dates/durations';
import {
  createTestContext,
  createTestUser,
  runOperationAs,
} from '~support/server';

jest.mock('firebase-functions/logger');

const EMAIL = 'dana@example.com';

let context;

beforeEach(() => {
  context = createTestContext();
});

/** Returns the code in the email. */
async function requestCode(email = EMAIL) {
  await runOperationAs(context, null, 'requestSignInCode', {email});
  return context.mailer.sentMessages.at(-1).text.match(/\b\d{6}\b/)[0];
}

function verifyCode(code, email = EMAIL) {
  return runOperationAs(context, null, 'verifySignInCode', {email, code});
}

/** Submits a code other than `code` repeatedly, and returns the last error code. */
async function submitIncorrectCode(code, attemptCount = 1) {
  const incorrectCode = code === '000000' ? '000001' : '000000';
  let errorCode;
  for (let index = 0; index < attemptCount; index += 1) {
    errorCode = await verifyCode(incorrectCode).catch(error => error.code);
  }
  return errorCode;
}

function getTokenUid({customToken}) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

describe('requestSignInCode', () => {
  test('sends the code to the trimmed, lower-case address', async () => {
    await requestCode('  Dana@Example.COM ');

    expect(context.mailer.sentMessages).toMatchObject([{to: EMAIL}]);
  });

  test('rejects a list of addresses', async () => {
    await expect(
      requestCode('a@example.com, b@example.com'),
    ).rejects.toMatchObject({code: 'invalid-input', details: {field: 'email'}});
  });

  test('stores neither the code nor the address', async () => {
    const code = await requestCode();

    const collections = await context.db.listCollections();
    const [snapshot] = (await collections[0].get()).docs;
    expect(collections.map(({id}) => id)).toEqual(['signInCodes']);
    expect(JSON.stringify([snapshot.id, snapshot.data()])).not.toMatch(
      new RegExp(`\\b${code}\\b|${EMAIL}`),
    );
  });

  test('rejects a second request within 30 seconds', async () => {
    await requestCode();
    context.clock.advanceTime(29 * SECOND_MS);

    await expect(requestCode()).rejects.toMatchObject({
      code: 'code-rate-limit',
      details: {retryAfterMs: 1000},
    });
  });

  test('rejects the eleventh request within an hour', async () => {
    for (let index = 0; index < 10; index += 1) {
      await requestCode();
      context.clock.advanceTime(30 * SECOND_MS);
    }

    await expect(requestCode()).rejects.toMatchObject({
      code: 'code-rate-limit',
      details: {retryAfterMs: 55 * MINUTE_MS},
    });
  });

  test('does not count a request whose email failed', async () => {
    context.mailer.isFailing = true;
    await expect(requestCode()).rejects.toMatchObject({code: 'code-not-sent'});
    context.mailer.isFailing = false;

    await expect(requestCode()).resolves.toHaveLength(6);
  });

  test('redacts the code from a logged SMTP error', async () => {
    context.mailer.sendMail = ({subject}) => Promise.reject(new Error(subject));

    await expect(requestCode()).rejects.toMatchObject({code: 'code-not-sent'});

    expect(logger.error).toHaveBeenLastCalledWith(
      'sign-in email failed: [redacted] is your Crewslip sign-in code',
    );
  });
});

describe('verifySignInCode', () => {
  test('returns a custom token for a new user with a verified email', async () => {
    const uid = getTokenUid(await verifyCode(await requestCode()));

    expect(await context.auth.getUser(uid)).toMatchObject({
      email: EMAIL,
      emailVerified: true,
    });
  });

  test('keeps the uid of an existing user', async () => {
    const {uid} = await createTestUser(context, EMAIL);

    expect(getTokenUid(await verifyCode(await requestCode()))).toBe(uid);
  });

  test('does not reuse the uid of a user whose email is unverified', async () => {
    const {uid} = await context.auth.createUser({
      email: EMAIL,
      password: 'earlier-password',
    });

    expect(getTokenUid(await verifyCode(await requestCode()))).not.toBe(uid);
  });

  test('accepts a code 1 ms before it expires', async () => {
    const code = await requestCode();
    context.clock.advanceTime(10 * MINUTE_MS - 1);

    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
  });

  test('rejects a code after 10 minutes', async () => {
    const code = await requestCode();
    context.clock.advanceTime(10 * MINUTE_MS);

    await expect(verifyCode(code)).rejects.toMatchObject({
      code: 'code-expired',
    });
  });

  test('rejects a used code', async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject({
      code: 'code-expired',
    });
  });

  test('rejects the code of another address', async () => {
    await expect(
      verifyCode(await requestCode(), 'sam@example.com'),
    ).rejects.toMatchObject({code: 'code-expired'});
  });

  test('rejects a code that a newer one replaced', async () => {
    const firstCode = await requestCode();
    context.clock.advanceTime(MINUTE_MS);
    await requestCode();

    await expect(verifyCode(firstCode)).rejects.toMatchObject({
      code: 'code-incorrect',
    });
  });

  test.each(['12345', '1234567', 'abcdef', 123456])(
    'rejects the malformed code %p',
    async code => {
      await expect(verifyCode(code)).rejects.toMatchObject({
        code: 'invalid-input',
        details: {field: 'code'},
      });
    },
  );
});

describe('lockout', () => {
  let code;

  beforeEach(async () => {
    code = await requestCode();
    await submitIncorrectCode(code, 4);
  });

  test('accepts the correct code after four failures', async () => {
    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
  });

  test('rejects the correct code after five failures', async () => {
    await submitIncorrectCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject({
      code: 'sign-in-locked',
      details: {retryAfterMs: 15 * MINUTE_MS},
    });
  });

  test('rejects a code request until the lock expires', async () => {
    await submitIncorrectCode(code);
    context.clock.advanceTime(15 * MINUTE_MS - 1);

    await expect(requestCode()).rejects.toMatchObject({code: 'sign-in-locked'});
  });

  test('expires after 15 minutes', async () => {
    await submitIncorrectCode(code);
    context.clock.advanceTime(15 * MINUTE_MS);

    await expect(verifyCode(await requestCode())).resolves.toHaveProperty(
      'customToken',
    );
  });

  test('keeps failureCount when a new code is requested', async () => {
    context.clock.advanceTime(MINUTE_MS);

    expect(await submitIncorrectCode(await requestCode())).toBe(
      'sign-in-locked',
    );
  });

  test('resets failureCount after a sign-in', async () => {
    await verifyCode(code);
    context.clock.advanceTime(MINUTE_MS);

    expect(await submitIncorrectCode(await requestCode())).toBe(
      'code-incorrect',
    );
  });
});

test('counts both of two concurrent failures', async () => {
  const code = await requestCode();
  await submitIncorrectCode(code, 3);

  const errorCodes = await Promise.all([
    submitIncorrectCode(code),
    submitIncorrectCode(code),
  ]);

  expect(errorCodes.sort()).toEqual(['code-incorrect', 'sign-in-locked']);
});
