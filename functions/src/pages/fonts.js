import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';

const requireModule = createRequire(import.meta.url);

const FONT_WEIGHTS = [300, 400, 500, 600, 700];
const UNICODE_RANGES = requireModule('@fontsource/poppins/unicode.json');

export const FONT_DIRECTORY = join(
  dirname(requireModule.resolve('@fontsource/poppins/package.json')),
  'files',
);

/** A browser downloads only the weights and subsets that a page uses. */
export function createFontFaceCss(assetUrl) {
  return Object.entries(UNICODE_RANGES)
    .flatMap(([subset, unicodeRange]) =>
      FONT_WEIGHTS.map(
        weight => `@font-face {
  font-family: Poppins;
  font-weight: ${weight};
  font-display: swap;
  src: url('${assetUrl}/fonts/poppins-${subset}-${weight}-normal.woff2');
  unicode-range: ${unicodeRange};
}`,
      ),
    )
    .join('\n');
}
