import fc from 'fast-check';
import {
  buildWorkOrder,
  getWorkOrderEdit,
  mergeWorkOrderEdit,
} from '~domain/workOrders/merge';

const WORK_ORDER = buildWorkOrder({
  title: 'Repipe',
  address: '1 Oak Street',
  start: 100,
  end: 200,
  checklistChanges: [
    {id: 'a', text: 'Remove trap'},
    {id: 'b', text: 'Fit trap'},
  ],
  createdAt: 1,
  updatedAt: 1,
});
const SIGN_OFF = {status: 'completed', signerName: 'Grace Lin'};

const applyEdits = (...edits) => edits.reduce(mergeWorkOrderEdit, WORK_ORDER);
const changeItem = (change, updatedAt) => ({
  checklistChanges: [change],
  updatedAt,
});

test('keeps the later edit of a field when the earlier one arrives last', () => {
  expect(
    applyEdits(
      {title: 'Later', updatedAt: 3},
      {title: 'Earlier', updatedAt: 2},
    ),
  ).toMatchObject({title: 'Later', updatedAt: 3});
});

test('applies an earlier edit of another field', () => {
  expect(
    applyEdits(
      {title: 'Later', updatedAt: 3},
      {address: 'Earlier', updatedAt: 2},
    ),
  ).toMatchObject({title: 'Later', address: 'Earlier'});
});

test('keeps the tick of an item that is renamed later', () => {
  const {checklist} = applyEdits(
    changeItem({id: 'a', done: true}, 2),
    changeItem({id: 'a', text: 'Cut out trap'}, 3),
  );

  expect(checklist[0]).toEqual({id: 'a', text: 'Cut out trap', done: true});
});

test.each([
  ['a later tick', changeItem({id: 'a', done: true}, 4)],
  ['an earlier rename', changeItem({id: 'a', text: 'Renamed'}, 2)],
])('does not restore a removed item on %s', (_, edit) => {
  const {checklist} = applyEdits(changeItem({id: 'a', text: null}, 3), edit);

  expect(checklist).toEqual([{id: 'b', text: 'Fit trap', done: false}]);
});

test.each([
  ['completed', 'cancelled', 'completed'],
  ['completed', 'in_progress', 'completed'],
  ['cancelled', 'completed', 'completed'],
  ['cancelled', 'in_progress', 'cancelled'],
  ['cancelled', 'scheduled', 'scheduled'],
  ['in_progress', 'scheduled', 'in_progress'],
])(
  'status %s followed by %s results in %s',
  (first, second, expectedStatus) => {
    const {status} = applyEdits(
      {status: first, updatedAt: 2},
      {status: second, updatedAt: 3},
    );

    expect(status).toBe(expectedStatus);
  },
);

test('converges for every arrival order of edits that are each delivered twice', () => {
  const edits = [
    {status: 'in_progress', updatedAt: 2},
    changeItem({id: 'a', done: true}, 3),
    changeItem({id: 'b', done: true}, 4),
    {newNote: {id: 'n', text: 'Valve seized'}, updatedAt: 5},
    {...SIGN_OFF, updatedAt: 6},
    {start: 300, end: 400, updatedAt: 7},
    {start: 10, end: 20, updatedAt: 8},
    changeItem({id: 'b', done: false}, 9),
    {status: 'cancelled', updatedAt: 10},
  ];
  const deliveries = fc.shuffledSubarray([...edits, ...edits], {
    minLength: 2 * edits.length,
  });

  fc.assert(
    fc.property(deliveries, shuffledEdits => {
      expect(applyEdits(...shuffledEdits)).toMatchObject({
        ...SIGN_OFF,
        start: 10,
        end: 20,
        checklist: [{done: true}, {done: false}],
        notes: [{text: 'Valve seized'}],
        updatedAt: 10,
      });
    }),
    {seed: 1},
  );
});

describe('getWorkOrderEdit', () => {
  test('includes the whole group of a changed field and no other', () => {
    expect(getWorkOrderEdit(WORK_ORDER, {...WORK_ORDER, end: 250})).toEqual({
      start: 100,
      end: 250,
      checklistChanges: [],
    });
  });

  test('lists only the removed and added checklist items', () => {
    const checklist = [
      {id: 'b', text: 'Fit trap'},
      {id: 'c', text: 'Test'},
    ];

    expect(getWorkOrderEdit(WORK_ORDER, {...WORK_ORDER, checklist})).toEqual({
      checklistChanges: [
        {id: 'a', text: null},
        {id: 'c', text: 'Test', index: 1},
      ],
    });
  });

  test.each(['acb', 'cadb', 'cbd'])(
    'keeps the index of inserted items in %s',
    expectedIds => {
      const checklist = [...expectedIds].map(id => ({id, text: id}));
      const edit = getWorkOrderEdit(WORK_ORDER, {...WORK_ORDER, checklist});

      const merged = applyEdits({...edit, updatedAt: 2});

      expect(merged.checklist.map(({id}) => id).join('')).toBe(expectedIds);
    },
  );
});
