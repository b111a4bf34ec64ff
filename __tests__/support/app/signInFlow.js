import {createTestEmail, waitForInboxMessage} from '../server';
import {createTestDevice} from './createTestDevice';
import {launchApp} from './launchApp';

/** Launches a fresh install and requests a code for a new email address. */
export async function launchAppAtCodeEntry() {
  const email = createTestEmail();
  const app = launchApp(await createTestDevice());
  await app.enterText('Email', email);
  await app.press('Email me a code');
  await app.findByText('Enter your code');
  const {subject} = await waitForInboxMessage(email);
  return {app, email, code: subject.match(/\d{6}/)[0]};
}
