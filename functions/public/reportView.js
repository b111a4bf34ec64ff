/* eslint-env browser */

// Mail scanners fetch a link without running its scripts, so this request, and
// not the page's GET, marks the document as viewed.
navigator.sendBeacon(document.currentScript.dataset.url);
