/** Returns the uid for `email`, whose owner has just entered a correct code. */
export async function ensureVerifiedUser(auth, email) {
  const [existingUser] = (await auth.getUsers([{email}])).users;
  if (existingUser?.emailVerified) {
    return existingUser.uid;
  }
  // Sign-in creates only verified users. Anyone can register an unverified one
  // through the Auth API, and must not share a uid with the email's owner.
  if (existingUser) {
    await auth.deleteUser(existingUser.uid);
  }
  const {uid} = await auth.createUser({email, emailVerified: true});
  return uid;
}
