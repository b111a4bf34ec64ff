import {writeFile} from '~server/files/fileStorage';
import {
  createAuthHeaders,
  createTestBusiness,
  createTestContext,
  createTestMember,
  createTestRecord,
  startHttpServer,
} from '~support/server';

const callers = {};
let context, serverUrl;

// The subscription is inactive, because that must never block a download.
beforeAll(async () => {
  context = createTestContext();
  serverUrl = await startHttpServer(context);
  const {business, owner} = await createTestBusiness(context, {
    subscriptionActive: false,
  });
  callers.owner = owner;
  callers.crew = await createTestMember(context, business);
  callers.assignee = await createTestMember(context, business);
  callers.inactiveOwner = await createTestMember(context, business, {
    role: 'owner',
    active: false,
  });
  callers.otherOwner = (await createTestBusiness(context)).owner;

  const workOrder = await createTestRecord(context, 'workOrders', {
    businessId: business.id,
    assigneeIds: [callers.assignee.id],
  });
  for (const scope of ['member', 'owner', 'workOrder']) {
    await writeFile(
      context.db,
      {
        id: scope,
        scope,
        businessId: business.id,
        workOrderId: workOrder.id,
        contentType: 'application/pdf',
        fileName: 'INV-1001 王.pdf',
      },
      Buffer.from('0123456789'),
    );
  }
});

function downloadFile(caller, fileId, headers) {
  return fetch(`${serverUrl}/media/${fileId}`, {
    headers: {...createAuthHeaders(context, caller), ...headers},
  });
}

test.each([
  ['owner', 'owner', 200],
  ['owner', 'workOrder', 200],
  ['crew', 'member', 200],
  ['crew', 'workOrder', 404],
  ['assignee', 'workOrder', 200],
  ['assignee', 'owner', 404],
  ['inactiveOwner', 'member', 403],
  ['otherOwner', 'member', 404],
])(
  'answers caller %s for scope %s with status %i',
  async (callerName, scope, expectedStatus) => {
    const response = await downloadFile(callers[callerName], scope);

    expect(response.status).toBe(expectedStatus);
  },
);

test.each([{}, {Authorization: 'Bearer malformed'}])(
  'answers headers %j with status 401',
  async headers => {
    const response = await fetch(`${serverUrl}/media/member`, {headers});

    expect(response.status).toBe(401);
    expect(await response.json()).toEqual({
      code: 'unauthenticated',
      details: {},
    });
  },
);

test.each([
  ['missing', 404],
  ['owner%2Fchunks%2F0', 400],
  ['%E0%A4%A', 400],
])('answers fileId %s with status %i', async (fileId, expectedStatus) => {
  const response = await downloadFile(callers.owner, fileId);

  expect(response.status).toBe(expectedStatus);
});

test('sends the content with its type and encoded file name', async () => {
  const response = await downloadFile(callers.owner, 'owner');

  expect(await response.text()).toBe('0123456789');
  expect(response.headers.get('Content-Type')).toBe('application/pdf');
  expect(response.headers.get('Content-Disposition')).toContain(
    'INV-1001%20%E7%8E%8B.pdf',
  );
});

test.each([
  ['bytes=2-4', '234', 'bytes 2-4/10'],
  ['bytes=8-99', '89', 'bytes 8-9/10'],
  ['bytes=-3', '789', 'bytes 7-9/10'],
])('answers Range %s with %s', async (Range, expectedBody, expectedRange) => {
  const response = await downloadFile(callers.owner, 'owner', {Range});

  expect(response.status).toBe(206);
  expect(response.headers.get('Content-Range')).toBe(expectedRange);
  expect(await response.text()).toBe(expectedBody);
});

test('answers a Range past the end with status 416', async () => {
  const response = await downloadFile(callers.owner, 'owner', {
    Range: 'bytes=10-',
  });

  expect(response.status).toBe(416);
});

test('answers a CORS preflight without an ID token', async () => {
  const response = await fetch(`${serverUrl}/media/owner`, {method: 'OPTIONS'});

  expect(response.ok).toBe(true);
  expect(response.headers.get('Access-Control-Allow-Headers')).toContain(
    'Authorization',
  );
});

test('sets the security headers', async () => {
  const {headers} = await downloadFile(callers.owner, 'owner');

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-robots-tag': 'noindex, nofollow',
  });
});
