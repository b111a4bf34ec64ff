/* eslint-env browser */
// The asset router serves this module from functions/domain.
import {downloadInRanges} from './domain/downloadInRanges.js';

const button = document.querySelector('button');
const progressBar = document.querySelector('progress');
const statusText = document.querySelector('[role=status]');

async function downloadZip({url, fileName}) {
  const parts = [];
  const {status} = await downloadInRanges(async ({start, rangeHeader}) => {
    progressBar.value = start;
    const response = await fetch(url, {headers: {Range: rangeHeader}});
    if (!response.ok) {
      return response;
    }
    parts.push(await response.blob());
    return {status: response.status, byteLength: parts.at(-1).size};
  });
  if (status !== 200) {
    throw new Error(`range request failed with HTTP status ${status}`);
  }

  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, {type: 'application/zip'}));
  link.download = fileName;
  link.click();
}

function showStatus(text, {isPending = false} = {}) {
  statusText.textContent = text;
  button.disabled = isPending;
  progressBar.hidden = !isPending;
}

button.addEventListener('click', async () => {
  showStatus('Downloading. Keep this page open.', {isPending: true});
  try {
    await downloadZip(button.dataset);
    showStatus('Done. Look for the ZIP in your downloads.');
  } catch (error) {
    console.error(error);
    showStatus('The download stopped. Reload this page and try again.');
  }
});
