import {NARROW_MEDIA, WIDE_MEDIA} from '../documentCss.js';

const html = `
<header>
  <div class="brand">
    {{>logo}}
    <div>
      <p class="business-name">{{business.name}}</p>
      <p class="narrow-only">{{business.contact}}</p>
    </div>
  </div>
  <div class="title">{{>title}}{{>badge}}</div>
  {{>details}}
</header>
<div class="parties">
  {{>client}}
  <section class="sender wide-only">
    <h2 class="label">From</h2>
    <p><strong>{{business.name}}</strong></p>
    {{>businessAddress}}
  </section>
</div>`;

const css = `
header, footer { color: var(--headerText); background: var(--headerFill); }
h1 { font-weight: 700; text-transform: uppercase; }
.logo { padding: 5px; border-radius: 8px; background: var(--paper); }
.parties { padding-inline: var(--gutter); }
.closing { font-weight: 600; }
${NARROW_MEDIA} {
  header { padding-top: 16px; }
  h1 { font-size: 1.375rem; }
  h1 span { text-transform: none; }
  .title { display: flex; flex-wrap: wrap; align-items: center; gap: 0 10px; margin-block: 12px 2px; }
  .details { display: flex; flex-wrap: wrap; gap: 0 14px; }
  .details, .parties { color: var(--headerSecondaryText); }
  .parties { margin-block: -1px 12px; padding-block: 2px 18px; background: var(--headerFill); }
}
${WIDE_MEDIA} {
  header { display: grid; grid-template-columns: 1fr auto; align-items: center; gap: 36px 24px; padding-block: var(--gutter) 32px; }
  h1 { font-size: 3.25rem; line-height: 1.15; }
  .title, .sender, .detail-deadline { text-align: right; }
  .details { display: flex; grid-column: 1 / -1; justify-content: space-between; gap: 24px; font-weight: 600; }
  .details dt { color: var(--accent); font-size: 0.6875rem; letter-spacing: 0.08em; text-transform: uppercase; }
  .details dd { font-size: 1.0625rem; }
  .parties { display: grid; grid-template-columns: 1fr 1fr; gap: 32px; padding-block: 36px 24px; }
  .sender { grid-column: 2; }
}
`;

export const BANNER_HEADER = {html, css};
