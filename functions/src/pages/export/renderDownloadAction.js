import {formatFileSize} from '../../../domain/archive/formatFileSize.js';
import {getExportUrl} from '../../../domain/archive/jobs.js';
import {renderTemplate} from '../../../domain/templates/renderTemplate.js';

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

/** Returns the `{actionHtml, actionCss}` of a completed export's message page. */
export function renderDownloadAction(job, {assetUrl, serverUrl}) {
  return {
    actionCss: DOWNLOAD_CSS,
    actionHtml: renderTemplate(DOWNLOAD_TEMPLATE, {
      ...job,
      assetUrl,
      url: getExportUrl(serverUrl, job),
      fileSize: formatFileSize(job.byteLength),
    }),
  };
}
