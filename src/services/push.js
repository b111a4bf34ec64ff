/** The length of the list behind the bell. */
export const MAX_NOTIFICATION_COUNT = 100;

/** Returns the `push` adapter: a listener on a member's notification records. */
export function createPush({backend}) {
  const listeners = new Set();

  return {
    register: (member, changedAfter) =>
      backend.subscribeToRecords(
        {
          table: 'notifications',
          businessId: member.businessId,
          filters: [
            ['ownerId', '==', member.id],
            ['recipientRole', '==', member.role],
            ['syncedAt', '>', changedAfter],
          ],
          newest: {field: 'syncedAt', count: MAX_NOTIFICATION_COUNT},
        },
        ({records}) => listeners.forEach(listener => listener(records)),
      ),

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
