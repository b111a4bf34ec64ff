import {OperationError} from '../operations/OperationError.js';

/** Anyone can register an unverified email through the Auth API. */
export async function getVerifiedEmail({auth, user}) {
  const [authUser] = (await auth.getUsers([{uid: user.uid}])).users;
  if (!authUser?.emailVerified) {
    throw new OperationError(
      'unauthenticated',
      `uid ${user.uid} has no verified email`,
    );
  }
  return authUser.email;
}
