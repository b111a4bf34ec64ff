import fc from 'fast-check';
import {MAX_QUANTITY} from '~domain/limits';
import {
  createTextSchema,
  emailSchema,
  hasAllowedDecimalCount,
  idSchema,
} from '~domain/schemas/fields';

test('createTextSchema trims before it checks maxLength', () => {
  expect(createTextSchema(3).parse('  abc\n')).toBe('abc');
});

test('emailSchema trims and lower-cases', () => {
  expect(emailSchema.parse(' Dana@Example.COM ')).toBe('dana@example.com');
});

test.each([
  '',
  'Dana <dana@example.com>',
  'dana@example.com\nBcc: sam@example.com',
])('emailSchema rejects %j', email => {
  expect(emailSchema.safeParse(email).success).toBe(false);
});

test.each(['', '..', 'a/b', '__name__', 'a\n'])('idSchema rejects %j', id => {
  expect(idSchema.safeParse(id).success).toBe(false);
});

test('hasAllowedDecimalCount accepts three decimals and rejects four', () => {
  fc.assert(
    fc.property(fc.nat(MAX_QUANTITY * 10000), tenThousandths => {
      expect(hasAllowedDecimalCount(tenThousandths / 10000)).toBe(
        tenThousandths % 10 === 0,
      );
    }),
    {seed: 1, numRuns: 1000},
  );
});
