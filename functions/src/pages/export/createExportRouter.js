import express from 'express';
import {formatFileSize} from '../../../domain/archive/formatFileSize.js';
import {
  formatExpiry,
  getExportUrl,
  getJobStatus,
} from '../../../domain/archive/jobs.js';
import {renderTemplate} from '../../../domain/templates/renderTemplate.js';
import {getFile} from '../../files/fileStorage.js';
import {getFileId} from '../../files/mediaUrls.js';
import {sendFile} from '../../files/sendFile.js';
import {handleHttpError} from '../../http/handleHttpError.js';
import {findByPublicToken} from '../publicTokens.js';
import {sendMessagePage} from '../sendMessagePage.js';

const EXPIRED_MESSAGE = {
  status: 410,
  title: 'This link has expired',
  paragraphs: [
    'An archive link lasts 24 hours. Ask the business to export it again.',
  ],
};

const DOWNLOAD_CSS = `
button { width: 100%; min-height: 51px; margin-top: 24px; border: 0; border-radius: 8px; color: var(--paper); background: var(--navy); font: inherit; font-weight: 600; cursor: pointer; }
button:hover, button:disabled { opacity: 0.85; }
button:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
progress { width: 100%; margin-top: 12px; accent-color: var(--navy); }
p:empty { margin: 0; }
`;

const DOWNLOAD_TEMPLATE = `
<button data-url="{{url}}/zip" data-file-name="{{fileName}}">Download ZIP ({{fileSize}})</button>
<progress aria-label="Download" max="{{byteLength}}" hidden></progress>
<p role="status"></p>
<script type="module" src="{{assetUrl}}/downloadExport.js"></script>`;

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
      actionCss: DOWNLOAD_CSS,
      actionHtml: renderTemplate(DOWNLOAD_TEMPLATE, {
        ...job,
        assetUrl,
        url: getExportUrl(config.serverUrl, job),
        fileSize: formatFileSize(job.byteLength),
      }),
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
