// For suites that listen to Firestore, or share a project with one that does. The
// emulator can corrupt a Listen stream that adds targets around a commit, and can
// fail a commit while another test's stream ends. A retried error is still logged.
jest.retryTimes(2, {logErrorsBeforeRetry: true});
