/** The members of the seeded business. They sign in with an emailed code. */
export const TEST_LOGINS = {
  owner: {uid: 'dana-ortiz', name: 'Dana Ortiz', email: 'dana@example.com'},
};
