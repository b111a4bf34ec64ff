import {waitFor} from '@testing-library/react-native';
import {
  createGestureController,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {server} from '~support/app';
import {bookTestJob, launchAppAtSchedule} from '~support/app/schedule';
import {waitForRecord} from '~support/appActions';
import {createTestCrew} from '~support/crew';
import {runOperationAs} from '~support/server';

const DAY_START = Date.parse('2027-01-21T06:00:00Z');
const ORIGINAL_BLOCK =
  'Ceiling fan, Sam Carter, Jan 21, 1:00–3:00 PM, Scheduled';

let business, owner, member, workOrder;

beforeEach(async () => {
  ({business, owner, member} = await createTestCrew(server));
  workOrder = await bookTestJob(business, {
    title: 'Ceiling fan',
    member,
    time: '13:00',
  });
});

const getGestureId = () => `${member.id}/${workOrder.id}/${DAY_START}`;

/** Drags the block one hour earlier into the owner's column, without releasing it. */
async function launchAppAndDrag() {
  const app = await launchAppAtSchedule(owner);
  await app.findByLabelText(ORIGINAL_BLOCK);
  const gesture = await waitFor(() => createGestureController(getGestureId()));
  gesture.begin();
  gesture.activate({x: 20, y: 20});
  gesture.update({translationX: 400, translationY: -64});
  return {app, gesture};
}

function waitForStoredFields(fields) {
  return waitForRecord('workOrders', workOrder.id, fields);
}

test('saves the time and the assignee of a drop', async () => {
  const {gesture} = await launchAppAndDrag();

  gesture.end();

  await waitForStoredFields({
    start: Date.parse('2027-01-21T18:00:00Z'),
    end: Date.parse('2027-01-21T20:00:00Z'),
    assigneeIds: [owner.id],
  });
});

test('restores the booking on Undo', async () => {
  const {app, gesture} = await launchAppAndDrag();
  gesture.end();

  await app.press('Undo');

  expect(await app.findByLabelText(ORIGINAL_BLOCK)).toBeOnTheScreen();
  await waitForStoredFields({
    start: Date.parse('2027-01-21T19:00:00Z'),
    end: Date.parse('2027-01-21T21:00:00Z'),
    assigneeIds: [member.id],
    fieldUpdatedAt: {assigneeIds: expect.any(Number)},
  });
});

test('warns about a conflict during the drag', async () => {
  await bookTestJob(business, {
    title: 'Panel swap',
    member: owner,
    time: '10:30',
  });

  const {app} = await launchAppAndDrag();

  expect(
    await app.findByText('Dana Reyes would be double-booked'),
  ).toBeOnTheScreen();
  expect(
    app.getByText('Overlaps Panel swap, Jan 21, 12:00–12:30 PM'),
  ).toBeOnTheScreen();
});

test('keeps the booking when the gesture is cancelled', async () => {
  const {app, gesture} = await launchAppAndDrag();
  await app.findByText('Moving from');

  gesture.cancel();

  await waitFor(() =>
    expect(app.queryByText('Moving from')).not.toBeOnTheScreen(),
  );
  expect(app.getByLabelText(ORIGINAL_BLOCK)).toBeOnTheScreen();
});

test('gives crew no drag gesture and no bookable slot', async () => {
  const app = await launchAppAtSchedule(member);
  await app.findByLabelText(ORIGINAL_BLOCK);

  expect(() => getByGestureTestId(getGestureId())).toThrow('cannot be found');
  expect(app.queryAllByLabelText(/^Book /)).toHaveLength(0);
});

test('shows the owner the work orders of a deactivated member', async () => {
  await runOperationAs(server, owner, 'deactivateMember', {
    memberId: member.id,
  });

  const app = await launchAppAtSchedule(owner);

  expect(await app.findByLabelText(ORIGINAL_BLOCK)).toBeOnTheScreen();
  expect(app.getByText('Off the crew')).toBeOnTheScreen();
});
