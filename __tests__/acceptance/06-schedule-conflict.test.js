import {server} from '~support/app';
import {bookTestJob, launchAppAtSchedule} from '~support/app/schedule';
import {createTestCrew} from '~support/crew';

test('the schedule warns about two overlapping work orders of one member', async () => {
  const {business, owner, member} = await createTestCrew(server);
  await bookTestJob(business, {title: 'Panel swap', member, time: '10:30'});
  await bookTestJob(business, {title: 'Ceiling fan', member, time: '12:00'});

  const app = await launchAppAtSchedule(owner);

  expect(await app.findByText('Sam Carter is double-booked')).toBeOnTheScreen();
  expect(
    app.getByText('Panel swap overlaps Ceiling fan, Jan 21, 12:00–12:30 PM'),
  ).toBeOnTheScreen();
  expect(app.getAllByLabelText(/, Overlap$/)).toHaveLength(2);
});
