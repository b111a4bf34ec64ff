import {z} from 'zod/v3';
import {readParams} from '~server/adapters/readParams';

const schema = z.object({smtpUrl: z.string().url('must be a URL')});

function readSmtpUrl(value) {
  return readParams({smtpUrl: {name: 'SMTP_URL', value: () => value}}, schema);
}

test('returns the values by key', () => {
  expect(readSmtpUrl('smtps://example.com')).toEqual({
    smtpUrl: 'smtps://example.com',
  });
});

test('names an invalid parameter without its value', () => {
  expect(() => readSmtpUrl('password')).toThrow(
    new Error(
      'invalid configuration (see functions/.env.example): SMTP_URL: must be a URL',
    ),
  );
});
