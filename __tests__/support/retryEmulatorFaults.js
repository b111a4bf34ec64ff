// For the suites that share one project. The Firestore emulator can corrupt a
// Listen stream when any test commits while that stream adds targets, and can
// fail a commit while another test's stream ends. A retried error is still logged.
jest.retryTimes(2, {logErrorsBeforeRetry: true});
