/** Returns the uid for `email`, whose owner has just entered a correct code. */
export async function ensureVerifiedUser(auth, email) {
  const {users} = await auth.getUsers([{email}]);
  const {uid, emailVerified, providerData} =
    users[0] ?? (await auth.createUser({email, emailVerified: true}));

  // Anyone can register an unverified email through another sign-in provider.
  // That person's credentials and sessions must not outlast the verification.
  if (!emailVerified) {
    await auth.updateUser(uid, {
      emailVerified: true,
      providersToUnlink: providerData.map(({providerId}) => providerId),
    });
    await auth.revokeRefreshTokens(uid);
  }
  return uid;
}
