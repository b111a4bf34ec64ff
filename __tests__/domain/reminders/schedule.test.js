import {getNextReminderAt} from '~domain/reminders/schedule';

const INVOICE = {
  status: 'sent',
  total: 20000,
  amountPaid: 0,
  issueDate: '2027-03-01',
  dueDate: '2027-03-12',
  reminderDays: [7, -3, 0],
};

function getNextReminderTime(fields, time = '2027-03-01T18:00Z') {
  const reminderAt = getNextReminderAt(
    {...INVOICE, ...fields},
    {now: Date.parse(time), timeZone: 'America/Chicago'},
  );
  return reminderAt && new Date(reminderAt).toISOString();
}

test('returns 09:00 business time on the earliest offset', () => {
  expect(getNextReminderTime({})).toBe('2027-03-09T15:00:00.000Z');
});

test('keeps 09:00 across a daylight saving transition', () => {
  expect(getNextReminderTime({reminderDays: [7]})).toBe(
    '2027-03-19T14:00:00.000Z',
  );
});

test('returns the +7 offset when first sent 2 days after dueDate', () => {
  expect(
    getNextReminderTime({issueDate: '2027-03-14'}, '2027-03-14T18:00Z'),
  ).toBe('2027-03-19T14:00:00.000Z');
});

test.each([
  ['the first send', {issueDate: '2027-03-09'}],
  ['the last reminder', {lastReminderAt: Date.parse('2027-03-09T12:00Z')}],
])('skips an offset later on the day of %s', (_, fields) => {
  expect(getNextReminderTime(fields, '2027-03-09T12:00Z')).toBe(
    '2027-03-12T15:00:00.000Z',
  );
});

test('returns null after the last offset', () => {
  expect(getNextReminderTime({}, '2027-03-19T14:00Z')).toBeNull();
});

test.each([
  {status: 'draft'},
  {status: 'void'},
  {status: 'paid', amountPaid: 20000},
  {reminderDays: []},
])('returns null for %j', fields => {
  expect(getNextReminderTime(fields)).toBeNull();
});
