/** The members of the seeded business. They sign in with an emailed code. */
export const TEST_LOGINS = {
  owner: {
    uid: 'dana-ortiz',
    name: 'Dana Ortiz',
    email: 'dana@example.com',
    role: 'owner',
  },
  marcus: {
    uid: 'marcus-lee',
    name: 'Marcus Lee',
    email: 'marcus@example.com',
    role: 'crew',
  },
  priya: {
    uid: 'priya-shah',
    name: 'Priya Shah',
    email: 'priya@example.com',
    role: 'crew',
  },
  tom: {
    uid: 'tom-becker',
    name: 'Tom Becker',
    email: 'tom@example.com',
    role: 'crew',
  },
};
