/* eslint-env browser */
/* global SignaturePad */

/** Sharp in print, and small enough for the signature limit on any screen. */
const PIXEL_RATIO = 2;

function scaleStrokes(strokes, factor) {
  return strokes.map(stroke => ({
    ...stroke,
    points: stroke.points.map(point => ({
      ...point,
      x: point.x * factor,
      y: point.y * factor,
    })),
  }));
}

/** Keeps the hidden input in `field` equal to its canvas as a PNG data URL. */
export function initializeSignatureField(field) {
  const canvas = field.querySelector('canvas');
  const input = field.querySelector('input');
  const pad = new SignaturePad(canvas, {
    penColor: getComputedStyle(canvas).color,
    minWidth: 1,
  });
  let padWidth = canvas.offsetWidth;

  function updateInput() {
    input.value = pad.isEmpty() ? '' : pad.toDataURL();
    input.dispatchEvent(new Event('input', {bubbles: true}));
  }

  // Setting a canvas's size erases it. Its width is 0 while its form is hidden.
  function resizeCanvas([{contentRect}]) {
    if (contentRect.width === 0) {
      return;
    }
    canvas.width = contentRect.width * PIXEL_RATIO;
    canvas.height = contentRect.height * PIXEL_RATIO;
    canvas.getContext('2d').scale(PIXEL_RATIO, PIXEL_RATIO);
    pad.fromData(scaleStrokes(pad.toData(), contentRect.width / padWidth));
    padWidth = contentRect.width;
  }

  new ResizeObserver(resizeCanvas).observe(canvas);
  pad.addEventListener('endStroke', updateInput);
  field.querySelector('button').addEventListener('click', () => {
    pad.clear();
    updateInput();
  });
  // Firefox restores a hidden input's value on reload, but not the canvas.
  updateInput();
}
