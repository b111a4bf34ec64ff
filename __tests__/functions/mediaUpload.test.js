import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {DAY_MS} from '~domain/dates/durations';
import {MB} from '~domain/limits';
import {deleteExpiredFiles} from '~server/files/deleteExpiredFiles';
import {getFile, writeFile} from '~server/files/fileStorage';
import {readBusinessLogo} from '~server/files/logos';
import {
  createAuthHeaders,
  createTestBusiness,
  createTestContext,
  createTestMember,
  createTestUser,
  runOperationAs,
  startHttpServer,
  TEST_BUSINESS_CONTENT,
} from '~support/server';

let context, serverUrl, business, owner, png, fileId, logoUrl;

function createImage({width = 40, height = 20, background = 'teal'} = {}) {
  return sharp({create: {width, height, background, channels: 4}}).png();
}

beforeAll(async () => {
  context = createTestContext();
  serverUrl = await startHttpServer(context);
  ({business, owner} = await createTestBusiness(context));
  png = await createImage().toBuffer();
});

beforeEach(() => {
  fileId = randomUUID();
  logoUrl = `/media/${fileId}`;
});

async function uploadLogo(
  caller,
  body = png,
  path = `${logoUrl}?purpose=logo`,
) {
  const response = await fetch(`${serverUrl}${path}`, {
    method: 'PUT',
    headers: {
      ...createAuthHeaders(context, caller),
      'Content-Type': 'image/png',
    },
    body,
  });
  return {status: response.status, ...(await response.json())};
}

function readLogo(businessId = business.id) {
  return readBusinessLogo(context.db, {businessId, logoUrl});
}

/** Uploads `image`, and returns the stored image. */
async function roundTripImage(image) {
  await uploadLogo(owner, await image.toBuffer());
  return sharp((await readLogo()).data);
}

describe('normalization', () => {
  test.each([
    [
      {width: 3000, height: 100},
      {width: 600, height: 20},
    ],
    [
      {width: 100, height: 3000},
      {width: 20, height: 600},
    ],
    [
      {width: 40, height: 20},
      {width: 40, height: 20},
    ],
  ])('stores %j as a JPEG of %j', async (size, expectedSize) => {
    const storedImage = await roundTripImage(createImage(size));

    expect(await storedImage.metadata()).toMatchObject({
      format: 'jpeg',
      ...expectedSize,
    });
  });

  test('applies and removes the EXIF orientation', async () => {
    const storedImage = await roundTripImage(
      createImage().jpeg().withMetadata({orientation: 6}),
    );

    const {width, height, exif} = await storedImage.metadata();
    expect([width, height, exif]).toEqual([20, 40, undefined]);
  });

  test.each([
    ['black', 255],
    ['white', 31],
  ])(
    'fills the transparency around a %s image with red level %i',
    async (background, expectedLevel) => {
      const storedImage = await roundTripImage(
        createImage({background}).extend({top: 16, background: '#00000000'}),
      );

      const [redLevel] = await storedImage.raw().toBuffer();
      expect(redLevel).toBeCloseTo(expectedLevel, -1);
    },
  );
});

describe('validation', () => {
  test.each([
    ['an empty body', () => ''],
    ['text', () => 'logo.png'],
    ['a truncated PNG', () => png.subarray(0, png.length - 30)],
    [
      'an SVG',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
  ])('rejects %s', async (description, createBody) => {
    expect(await uploadLogo(owner, createBody())).toMatchObject({
      status: 415,
      code: 'invalid-image',
    });
  });

  test('rejects a body over 8 MB and names the limit', async () => {
    expect(await uploadLogo(owner, Buffer.alloc(8 * MB + 1))).toEqual({
      status: 413,
      code: 'file-too-large',
      details: {maxBytes: 8388608},
    });
  });

  test.each([
    ['purpose', `/media/${randomUUID()}?purpose=constructor`],
    ['fileId', '/media/archive-1?purpose=logo'],
  ])('rejects an invalid %s', async (field, path) => {
    expect(await uploadLogo(owner, png, path)).toMatchObject({
      status: 400,
      details: {field},
    });
  });
});

describe('access', () => {
  test('accepts a repeated upload', async () => {
    await uploadLogo(owner);

    expect(await uploadLogo(owner)).toEqual({status: 200, url: logoUrl});
  });

  test('does not overwrite the file of another user', async () => {
    await uploadLogo(owner);

    const {status} = await uploadLogo(await createTestUser(context));

    expect(status).toBe(409);
    expect((await getFile(context.db, fileId)).uploaderId).toBe(owner.id);
  });

  test('rejects a crew member', async () => {
    const {code} = await uploadLogo(await createTestMember(context, business));

    expect(code).toBe('owner-only');
  });

  test('rejects an owner whose subscription is inactive', async () => {
    const lapsed = await createTestBusiness(context, {
      subscriptionActive: false,
    });

    expect((await uploadLogo(lapsed.owner)).code).toBe('subscription-inactive');
  });
});

describe('a logo uploaded during Business Setup', () => {
  let user;

  beforeEach(async () => {
    user = await createTestUser(context);
    await uploadLogo(user);
  });

  function createBusiness(caller) {
    return runOperationAs(context, caller, 'createBusiness', {
      ...TEST_BUSINESS_CONTENT,
      ownerName: 'Dana',
      logoUrl,
    });
  }

  async function getDownloadStatus(caller) {
    const headers = createAuthHeaders(context, caller);
    return (await fetch(`${serverUrl}${logoUrl}`, {headers})).status;
  }

  test('is readable only by its uploader', async () => {
    expect(await getDownloadStatus(user)).toBe(200);
    expect(await getDownloadStatus(owner)).toBe(404);
  });

  test('belongs permanently to the business that claims it', async () => {
    const {businessId} = await createBusiness(user);
    context.clock.advanceTime(7 * DAY_MS);

    await deleteExpiredFiles(context);

    expect(await readLogo(businessId)).toMatchObject({
      contentType: 'image/jpeg',
    });
  });

  test('cannot be claimed by another user', async () => {
    await expect(
      createBusiness(await createTestUser(context)),
    ).rejects.toMatchObject({details: {field: 'logoUrl'}});
  });

  test('is deleted after 7 days if unclaimed', async () => {
    context.clock.advanceTime(7 * DAY_MS);

    await deleteExpiredFiles(context);

    expect(await getFile(context.db, fileId)).toBeNull();
  });
});

describe('readBusinessLogo', () => {
  test('returns null for the logo of another business', async () => {
    await uploadLogo(owner);

    expect(await readLogo('other-business')).toBeNull();
  });

  test('returns null for a file that is not a logo', async () => {
    await writeFile(
      context.db,
      {
        id: fileId,
        businessId: business.id,
        contentType: 'image/png',
        scope: 'member',
      },
      png,
    );

    expect(await readLogo()).toBeNull();
  });

  test.each([null, '/media/a/chunks/0'])(
    'returns null for logoUrl %p',
    async value => {
      logoUrl = value;

      expect(await readLogo()).toBeNull();
    },
  );
});
