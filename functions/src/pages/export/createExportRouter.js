import express from 'express';
import {formatExpiry, getJobStatus} from '../../../domain/archive/jobs.js';
import {getFile} from '../../files/fileStorage.js';
import {getFileId} from '../../files/mediaUrls.js';
import {sendFile} from '../../files/sendFile.js';
import {handleHttpError} from '../../http/handleHttpError.js';
import {findByPublicToken} from '../publicTokens.js';
import {sendMessagePage} from '../sendMessagePage.js';
import {renderDownloadAction} from './renderDownloadAction.js';

const EXPIRED_MESSAGE = {
  status: 410,
  title: 'This link has expired',
  paragraphs: [
    'An archive link lasts 24 hours. Ask the business to export it again.',
  ],
};

/** Serves an export's link: a page, and the ZIP that the page fetches in ranges. */
export function createExportRouter({db, clock, config}) {
  const router = express.Router();

  router.use('/:publicToken', async (request, response, next) => {
    const {publicToken} = request.params;
    const job = await findByPublicToken(db, 'archiveJobs', publicToken);
    if (!job) {
      next('router');
    } else if (getJobStatus(job, clock.now()) === 'expired') {
      sendMessagePage(response, EXPIRED_MESSAGE);
    } else {
      response.locals.job = job;
      next();
    }
  });

  router.get('/:publicToken', (request, response) => {
    const {job, assetUrl} = response.locals;
    sendMessagePage(response, {
      status: 200,
      title: 'The archive is ready',
      paragraphs: [
        job.fileName,
        `This link expires ${formatExpiry(job, clock.now())}.`,
      ],
      ...renderDownloadAction(job, {assetUrl, serverUrl: config.serverUrl}),
    });
  });

  router.get(
    '/:publicToken/zip',
    async (request, response) => {
      const file = await getFile(db, getFileId(response.locals.job.fileUrl));
      await sendFile(db, file, request, response);
    },
    handleHttpError,
  );

  return router;
}
