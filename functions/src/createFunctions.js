import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {onInit} from 'firebase-functions/core';
import {
  onDocumentCreated,
  onDocumentUpdated,
} from 'firebase-functions/firestore';
import {onCall, onRequest} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';
import {runBusinessDeletion} from './accounts/runBusinessDeletion.js';
import {handleInvoiceUpdate} from './archive/handleInvoiceUpdate.js';
import {JOB_TIMEOUT_SECONDS} from './archiveJobs/jobRecords.js';
import {runArchiveJob} from './archiveJobs/runArchiveJob.js';
import {createHttpApp} from './http/createHttpApp.js';
import {deliverMailJob} from './mail/deliverMailJob.js';
import {createNotificationTriggers} from './notifications/createNotificationTriggers.js';
import {handleOperationRequest} from './operations/handleOperationRequest.js';
import {
  RUN_TIMEOUT_SECONDS,
  runScheduledJobs,
} from './scheduled/runScheduledJobs.js';

/**
 * Returns the Cloud Functions. `createAdapters` runs when an instance starts,
 * because `secrets` have no values while the Firebase CLI loads this module.
 */
export function createFunctions({createAdapters, secrets = []}) {
  let context;
  let httpApp;
  onInit(() => {
    const app = initializeApp();
    context = {db: getFirestore(app), auth: getAuth(app), ...createAdapters()};
    httpApp = createHttpApp(context);
  });

  const options = {secrets, memory: '512MiB'};

  return {
    runOperation: onCall(options, request =>
      handleOperationRequest(context, request),
    ),
    handleHttpRequest: onRequest(options, (request, response) =>
      httpApp(request, response),
    ),
    deliverMailJob: onDocumentCreated(
      {...options, document: 'mailJobs/{id}'},
      event => deliverMailJob(context, event.params),
    ),
    archiveInvoice: onDocumentUpdated(
      {...options, document: 'invoices/{id}'},
      event => handleInvoiceUpdate(context, event),
    ),
    notify: createNotificationTriggers(options, () => context),
    runArchiveJob: onDocumentCreated(
      {
        ...options,
        document: 'archiveJobs/{id}',
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
        concurrency: 1,
      },
      event => runArchiveJob(context, event.params),
    ),
    runBusinessDeletion: onDocumentCreated(
      {...options, document: 'businessDeletions/{id}', timeoutSeconds: 540},
      event => runBusinessDeletion(context, event.params),
    ),
    runScheduledJobs: onSchedule(
      {...options, schedule: '0 * * * *', timeoutSeconds: RUN_TIMEOUT_SECONDS},
      () => runScheduledJobs(context),
    ),
  };
}
