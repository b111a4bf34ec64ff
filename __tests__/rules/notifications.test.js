import {orderBy, where} from 'firebase/firestore';
import {createTableDriver} from '~support/rules/createTableDriver';
import {setUpRulesEnvironment} from '~support/rules/environment';
import {EPOCH_MS_CASES} from '~support/rules/fieldCases';
import {ACTIVE_MEMBERS, UPDATED_AT} from '~support/rules/fixtures';
import {
  BUSINESS_FILTER,
  describeReads,
  testQuery,
} from '~support/rules/readSuites';
import {describeUpdates, testCreators} from '~support/rules/writeSuites';

const driver = createTableDriver({
  table: 'notifications',
  ownerUid: 'assignedCrew',
  fields: {
    recipientRole: 'crew',
    kind: 'message',
    title: 'Team',
    body: 'On my way',
    target: null,
    readAt: null,
  },
});

setUpRulesEnvironment();
describeReads(driver, {readers: ['assignedCrew'], tableReaders: []});
testCreators(driver, []);
describeUpdates(driver, {
  writers: ACTIVE_MEMBERS,
  changes: {readAt: UPDATED_AT},
  fieldCases: {readAt: EPOCH_MS_CASES},
  inactiveSubscriptionOutcome: 'allowed',
  serverFields: {
    recipientRole: 'owner',
    kind: 'payment',
    title: 'Paid',
    body: 'Paid',
    target: {table: 'invoices', id: 'invoice'},
    deletedAt: 1,
  },
});

describe.each([
  ['crew', ['assignedCrew']],
  ['owner', []],
])('with recipientRole %s', (recipientRole, expectedCallers) => {
  testQuery('by the ownerId of a crew member', {
    table: 'notifications',
    constraints: [
      BUSINESS_FILTER,
      where('ownerId', '==', 'assignedCrew'),
      where('recipientRole', '==', recipientRole),
      orderBy('createdAt', 'desc'),
    ],
    expectedCallers,
  });
});
