import {execFileSync} from 'node:child_process';
import path from 'node:path';

// Jest's process.env is a copy, so TZ takes effect only in a child process.
const SCRIPT = `
  import {addDaysToDate, getEpochMs, getLocalDate, getLocalTime} from './calendar.js';
  import {formatDate} from './format.js';

  console.log(JSON.stringify([
    getLocalDate(Date.parse('2027-04-01T04:59Z'), 'America/Chicago'),
    new Date(getEpochMs('2027-03-31', '09:00', 'America/Chicago')),
    addDaysToDate('2027-03-01', 30),
    formatDate('2027-03-31', {locale: 'en-US'}),
    // This local time is in the daylight-saving gap of America/Los_Angeles.
    getLocalTime(Date.parse('2027-03-14T09:30Z'), 'America/Phoenix'),
  ]));
`;

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'date functions are independent of the device time zone %s',
  timeZone => {
    const output = execFileSync(
      process.execPath,
      ['--input-type=module', '--eval', SCRIPT],
      {
        cwd: path.join(__dirname, '../../../functions/domain/dates'),
        env: {...process.env, TZ: timeZone},
      },
    );

    expect(JSON.parse(output)).toEqual([
      '2027-03-31',
      '2027-03-31T14:00:00.000Z',
      '2027-03-31',
      'Mar 31, 2027',
      '02:30',
    ]);
  },
);
