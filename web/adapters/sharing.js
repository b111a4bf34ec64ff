function copyText(text) {
  return navigator.clipboard.writeText(text);
}

/** A page cannot tell whether a download was cancelled, so this reports success. */
async function saveFile({uri, fileName}) {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();
  return true;
}

/** Most desktop browsers have no share sheet, so there the link is copied. */
async function shareLink({title, message, url}) {
  if (!navigator.share) {
    await copyText(url);
    return;
  }
  try {
    await navigator.share({title, text: message, url});
  } catch (error) {
    // AbortError means that the user closed the share sheet.
    if (error.name !== 'AbortError') {
      throw error;
    }
  }
}

export const sharing = {
  shareLink,
  shareFile: saveFile,
  saveFile,
  viewFile: saveFile,
  copyText,
};
