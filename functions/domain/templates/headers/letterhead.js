import {NARROW_MEDIA, WIDE_MEDIA} from '../documentCss.js';

const html = `
<header>
  <div class="brand">
    {{>logo}}
    <div>
      <p class="business-name">{{business.name}}</p>
      <div class="wide-only">{{>businessAddress}}</div>
      <p>{{business.contact}}</p>
    </div>
  </div>
  <div class="title">{{>title}}{{>badge}}</div>
  {{>client}}
  {{>details}}
</header>`;

const css = `
header { display: grid; gap: 0 16px; align-items: start; }
header::after { content: ''; grid-area: rule; }
.brand { grid-area: brand; }
.title { grid-area: title; }
.client { grid-area: client; }
.details { grid-area: details; text-align: right; }
.detail-deadline dd { font-weight: 600; }
${NARROW_MEDIA} {
  header {
    grid-template: 'brand brand' 'rule rule' 'title details' 'client client' / 1fr auto;
    padding-block: 16px 14px;
  }
  header::after { margin-block: 10px 14px; border-top: 2px solid var(--rule); }
  h1 { font-size: 1.0625rem; }
  .client, .details { margin-top: 3px; color: var(--secondaryText); }
  .details { font-size: 0.75rem; }
  .detail-deadline { font-weight: 600; }
}
${WIDE_MEDIA} {
  header {
    grid-template: 'brand brand title' 'rule rule rule' 'client details details' / 1fr 100px 160px;
    padding-block: var(--gutter) 32px;
  }
  header::after { margin-block: 24px 32px; border-top: 6px double var(--rule); }
  h1 { font-size: 1.875rem; letter-spacing: 0.05em; text-transform: uppercase; }
  .title { text-align: right; }
  .details div { display: grid; grid-template-columns: 1fr 1fr; margin-top: -1px; border: 1px solid var(--border); }
  .details dt, .details dd { padding: 5px 12px; }
  .details dt { border-right: 1px solid var(--border); text-align: left; }
  footer { margin-inline: var(--gutter); padding-inline: 0; border-top: 1px solid var(--rule); }
}
`;

export const LETTERHEAD_HEADER = {html, css};
