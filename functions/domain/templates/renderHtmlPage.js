import {renderTemplate} from './renderTemplate.js';
import {PALETTE} from './templateStyles.js';

// A document is drawn on white in both modes, like its PDF. `only light` also
// turns off a browser's automatic darkening.
const PAGE_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="only light">
<meta name="format-detection" content="telephone=no">
<title>{{title}}</title>
<style{{#styleNonce}} nonce="{{.}}"{{/styleNonce}}>
:root { {{#colors}}--{{name}}: {{value}}; {{/colors}} }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; print-color-adjust: exact; }
body { font: 0.875rem/1.5 Poppins, system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2, strong, th { font-weight: 600; }
{{{css}}}
</style>
{{{headHtml}}}
</head>
<body>
<main>{{{mainHtml}}}</main>
</body>
</html>`;

/** `css` can read each key of PALETTE and `colors` as a custom property. */
export function renderHtmlPage({
  title,
  colors,
  css,
  mainHtml,
  headHtml,
  styleNonce,
}) {
  return renderTemplate(PAGE_TEMPLATE, {
    title,
    colors: Object.entries({...PALETTE, ...colors}).map(([name, value]) => ({
      name,
      value,
    })),
    css,
    mainHtml,
    headHtml,
    styleNonce,
  });
}
