import {launchAppAs, relaunchApp, server} from '~support/app';
import {drawSignature, mockPickedPhotos} from '~support/appActions';
import {createWorkOrderFixture} from '~support/workOrders';

async function openJob(crewApp) {
  await crewApp.press('Jobs');
  await crewApp.press(/Kitchen sink repipe/);
}

test('two photos and a sign-off made offline survive a relaunch and reach the owner', async () => {
  const {owner, assignee} = await createWorkOrderFixture(server);
  let crewApp = await launchAppAs(assignee);
  const {device} = crewApp;
  await mockPickedPhotos(crewApp, 2);
  await openJob(crewApp);

  device.network.setMode('offline');
  await crewApp.press('Add photo');
  await crewApp.press('Choose from library');
  await crewApp.findByText('2 of 2 waiting to upload');
  await crewApp.press('Complete job');
  await crewApp.enterText('Signer’s name', 'Grace Lin');
  await drawSignature(crewApp);
  await crewApp.press('Confirm and complete');
  expect(await crewApp.findByText('Signed by Grace Lin')).toBeOnTheScreen();

  // The system deletes the image picker's temporary files between launches.
  await device.fileStore.deletePath('picker');
  crewApp = await relaunchApp(crewApp);
  await openJob(crewApp);
  expect(await crewApp.findByText('Signed by Grace Lin')).toBeOnTheScreen();
  expect(crewApp.getByText('Offline – 3 changes will sync')).toBeOnTheScreen();

  device.network.setMode('online');
  expect(await crewApp.findByText('2 photos')).toBeOnTheScreen();

  const ownerApp = await launchAppAs(owner);
  await ownerApp.press(/Kitchen sink repipe/);
  expect(await ownerApp.findByLabelText('Photo 1, uploaded')).toBeOnTheScreen();
  expect(await ownerApp.findByLabelText('Photo 2, uploaded')).toBeOnTheScreen();
  expect(
    await ownerApp.findByLabelText('Signature of Grace Lin'),
  ).toBeOnTheScreen();
  expect(ownerApp.getByText('Completed')).toBeOnTheScreen();
});
