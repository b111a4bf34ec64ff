import {KB, MB} from '../limits.js';

export function formatFileSize(byteLength) {
  return byteLength < MB
    ? `${Math.ceil(byteLength / KB)} KB`
    : `${(byteLength / MB).toFixed(1)} MB`;
}
