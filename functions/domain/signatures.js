/** In pixels. Excludes the dot that an accidental tap draws. */
export const MIN_STROKE_EXTENT = 20;

function getExtent(values) {
  return Math.max(...values) - Math.min(...values);
}

/**
 * Whether `strokes`, the `toData()` of a pad of `width` × `height`, draw an image
 * that `storeSignature` accepts. A queued signature reaches the server after
 * the signer has left, so the pad has to reject it first.
 */
export function hasSignatureExtent(strokes, {width, height}) {
  const drawnPoints = strokes
    // The last point of a stroke only shapes the curve before it.
    .flatMap(({points}) => (points.length > 1 ? points.slice(0, -1) : points))
    .filter(({x, y}) => x >= 0 && x <= width && y >= 0 && y <= height);
  return ['x', 'y'].some(
    axis =>
      getExtent(drawnPoints.map(point => point[axis])) >= MIN_STROKE_EXTENT,
  );
}
