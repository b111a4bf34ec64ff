import {createPush} from '~services/push';

/** The production listener, plus `emit(notifications)` to bypass the server. */
export function createFakePush({backend}) {
  let handleChange;
  const push = createPush({
    backend: {
      subscribeToRecords(recordQuery, onChange) {
        handleChange = onChange;
        return backend.subscribeToRecords(recordQuery, onChange);
      },
    },
  });

  return {...push, emit: records => handleChange({records})};
}
