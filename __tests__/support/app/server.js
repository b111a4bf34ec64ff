import {getDevAddresses, PROJECT_ID} from '~dev/addresses';
import {createTestContext} from '../server';

const {serverUrl} = getDevAddresses({basePort: process.env.CREWSLIP_BASE_PORT});

/** A server context on the project that the app and the running functions use. */
export const server = createTestContext({
  projectId: PROJECT_ID,
  config: {serverUrl},
});

/** Signs in without the emailed code. `user` is a member record or `{uid}`. */
export async function signInAs({backend}, user) {
  await backend.signIn(
    await server.auth.createCustomToken(user.uid ?? user.id),
  );
}
