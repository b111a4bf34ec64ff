import {NARROW_MEDIA, WIDE_MEDIA} from '../documentCss.js';

const html = `
<header>
  <div class="brand">
    <p class="business-name">{{business.name}}</p>
    {{>logo}}
  </div>
  <p class="headline-label"><span class="label">{{headline.label}}</span>{{>badge}}</p>
  <p class="headline-value">{{headline.value}}</p>
  <p class="headline-caption">{{headline.caption}}</p>
</header>
<div class="overview">
  <h1>{{title}}</h1>
  {{>details}}
  {{>client}}
</div>`;

const css = `
.brand { justify-content: space-between; }
.brand .business-name { font-size: 1rem; font-weight: 500; }
.logo { height: 36px; }
.headline-label { display: flex; align-items: baseline; gap: 10px; margin-top: 28px; }
.headline-value { font-size: clamp(1.5rem, 10vw, 3.75rem); font-weight: 300; line-height: 1.25; }
.long-amounts .headline-value { font-size: clamp(1.5rem, 8vw, 3.5rem); }
.headline-caption { color: var(--secondaryText); }
h1 { font-size: inherit; font-weight: 500; }
.detail-number, .detail-terms, .detail-deadline, .receipt { display: none; }
.client strong { font-weight: inherit; }
${NARROW_MEDIA} {
  body { --gutter: 24px; }
  header { padding-top: 20px; }
  .overview { padding: 10px var(--gutter) 22px; font-size: 0.8125rem; }
  .details, .client { color: var(--secondaryText); }
}
${WIDE_MEDIA} {
  article { display: grid; grid-template-columns: 35% 65%; }
  header { grid-column: 1 / -1; padding-block: var(--gutter) 56px; }
  .headline-label { margin-top: 56px; }
  .headline-caption { font-size: 1rem; }
  .overview { padding-inline: var(--gutter) 32px; }
  .details, .client { margin-top: 24px; }
  .details dt { color: var(--label); font-size: 0.6875rem; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
  .content { padding-left: 0; }
  footer .narrow-only { display: block; }
}
`;

export const HEADLINE_HEADER = {html, css};
