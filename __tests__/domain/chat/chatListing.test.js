import {listConversations} from '~domain/chat/conversations';
import {compareMessages} from '~domain/chat/messages';
import {buildThreadRows} from '~domain/chat/threadRows';

test('compareMessages orders by syncedAt, then sentAt, with queued messages last', () => {
  const messages = [
    {id: 'queued', sentAt: 1},
    {id: 'offline-2', syncedAt: 20, sentAt: 3},
    {id: 'offline-1', syncedAt: 20, sentAt: 2},
    {id: 'online', syncedAt: 10, sentAt: 9},
  ];

  expect(messages.sort(compareMessages).map(({id}) => id)).toEqual([
    'online',
    'offline-1',
    'offline-2',
    'queued',
  ]);
});

describe('buildThreadRows', () => {
  const buildRows = (...times) =>
    buildThreadRows(
      times.map(time => ({
        sentAt: Date.parse(time),
        syncedAt: Date.parse('2027-03-16T20:00Z'),
      })),
      'America/Chicago',
    );

  test('starts a day at midnight in the time zone', () => {
    const rows = buildRows(
      '2027-03-15T23:00Z',
      '2027-03-16T04:59Z',
      '2027-03-16T05:00Z',
    );

    expect(rows.map(row => row.isFirstOfDay)).toEqual([true, false, true]);
  });

  test('marks a message from an earlier day as late, without a separator', () => {
    const rows = buildRows('2027-03-16T15:00Z', '2027-03-15T15:00Z');

    expect(rows[1]).toMatchObject({isFirstOfDay: false, isLate: true});
  });

  test('caps a future sentAt at syncedAt', () => {
    expect(buildRows('2030-01-01T15:00Z')[0].date).toBe('2027-03-16');
  });
});

describe('listConversations', () => {
  const workOrders = [
    {id: 'open-later', status: 'scheduled', start: 9},
    {id: 'open-earlier', status: 'scheduled', start: 8},
    {id: 'older-message', status: 'scheduled', start: 1},
    {id: 'newer-message', status: 'completed', start: 2},
    {id: 'closed', status: 'completed', start: 3, clientName: 'Café Juniper'},
  ].map(fields => ({title: 'Repair', clientName: 'Grace Lin', ...fields}));
  const messagesByChannel = new Map([
    ['older-message', [{syncedAt: 10}]],
    ['newer-message', [{syncedAt: 20}]],
  ]);
  const listChannels = query =>
    listConversations({workOrders, messagesByChannel, query}).map(
      conversation => conversation.channel,
    );

  test('lists the team, threads by last message, then open work orders by start', () => {
    expect(listChannels('')).toEqual([
      'team',
      'newer-message',
      'older-message',
      'open-earlier',
      'open-later',
    ]);
  });

  test('finds a closed work order without stored messages', () => {
    expect(listChannels('cafe repair')).toEqual(['closed']);
  });
});
