import {limit, orderBy, where} from 'firebase/firestore';
import {MAX_MESSAGE_LENGTH} from '~domain/limits';
import {createTableDriver} from '~support/rules/createTableDriver';
import {setUpRulesEnvironment} from '~support/rules/environment';
import {MEDIA_URL_CASES, createTextCases} from '~support/rules/fieldCases';
import {
  ACTIVE_MEMBERS,
  CREATED_AT,
  OTHER_BUSINESS_WORK_ORDER_ID,
  OWNERS,
  OWNERS_AND_ASSIGNEES,
  WORK_ORDER_ID,
} from '~support/rules/fixtures';
import {
  BUSINESS_FILTER,
  describeReads,
  testQuery,
} from '~support/rules/readSuites';
import {
  describeCreates,
  describeUpdates,
  testCreators,
} from '~support/rules/writeSuites';

const createChannelDriver = channel =>
  createTableDriver({
    table: 'messages',
    ownerUid: 'assignedCrew',
    ownerField: 'senderId',
    idField: 'clientTempId',
    fields: {
      channel,
      body: 'On my way',
      hasPhoto: false,
      photoUrl: null,
      sentAt: CREATED_AT,
    },
  });
const teamDriver = createChannelDriver('team');

setUpRulesEnvironment();

describe.each([
  ['team', ACTIVE_MEMBERS],
  [WORK_ORDER_ID, OWNERS_AND_ASSIGNEES],
])('channel %s', (channel, participants) => {
  const driver = createChannelDriver(channel);
  const writeRules = {
    writers: participants,
    changes: {body: 'Running late'},
    fieldCases: {
      body: createTextCases(MAX_MESSAGE_LENGTH),
      photoUrl: MEDIA_URL_CASES,
    },
    serverFields: {deletedAt: 1},
  };

  describeReads(driver, {readers: participants, tableReaders: OWNERS});
  describeCreates(driver, writeRules);
  describeUpdates(driver, writeRules);

  testQuery('for the newest page', {
    table: 'messages',
    constraints: [
      BUSINESS_FILTER,
      where('channel', '==', channel),
      orderBy('syncedAt', 'desc'),
      limit(30),
    ],
    expectedCallers: participants,
  });
});

describe.each(['missing', OTHER_BUSINESS_WORK_ORDER_ID])(
  'channel %s',
  channel => {
    testCreators(teamDriver, [], {channel});
  },
);

test('denies a clientTempId that differs from the document id', async () => {
  expect(await teamDriver.tryCreate({clientTempId: 'otherId'})).toBe('denied');
});

test.each([{channel: WORK_ORDER_ID}, {hasPhoto: true}, {sentAt: 1}])(
  'denies the update %j',
  async changes => {
    expect(await teamDriver.tryUpdate(changes)).toBe('denied');
  },
);
