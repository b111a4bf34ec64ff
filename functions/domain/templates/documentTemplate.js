/** The parts that each header variant arranges in its own way. */
export const HEADER_PARTIALS = {
  logo: '{{#business.logo}}<img class="logo" src="{{.}}" alt="">{{/business.logo}}',
  title: '<h1>{{label}} <span class="narrow-only">{{number}}</span></h1>',
  badge:
    '{{#badge}}<span class="badge badge-{{tone}}">{{label}}</span>{{/badge}}',
  businessAddress: `
{{#business.addressLines}}<p>{{.}}</p>{{/business.addressLines}}
{{#business.taxNumber}}<p>{{.}}</p>{{/business.taxNumber}}`,
  details: `
<dl class="details">
  {{#details}}<div class="detail-{{key}}"><dt>{{label}}</dt> <dd>{{value}}</dd></div>{{/details}}
</dl>`,
  client: `
{{#client}}
<section class="client">
  <h2 class="label">{{clientLabel}}</h2>
  <p class="client-line"><strong dir="auto">{{name}}</strong></p>{{#addressLines}}<p class="client-line">{{.}}</p>{{/addressLines}}
  <p class="wide-only">{{email}}</p>
</section>
{{/client}}`,
};

const LINE_ITEMS = `
<table aria-label="Line items">
  <thead>
    <tr>
      <th scope="col" class="description">Description</th>
      <th scope="col" class="quantity">Qty</th>
      <th scope="col" class="unit-price">Unit price</th>
      {{#hasTax}}<th scope="col" class="taxable">Taxable</th>{{/hasTax}}
      <th scope="col" class="amount">Amount</th>
    </tr>
  </thead>
  <tbody>
    {{#lineItems}}
    <tr>
      <td class="description{{#isTaxExempt}} tax-exempt{{/isTaxExempt}}"><bdi>{{description}}</bdi><small class="line-summary">{{summary}}</small></td>
      <td class="quantity">{{quantity}}</td>
      <td class="unit-price">{{unitPrice}}</td>
      {{#hasTax}}<td class="taxable">{{taxable}}</td>{{/hasTax}}
      <td class="amount">{{amount}}</td>
    </tr>
    {{/lineItems}}
  </tbody>
</table>`;

const AMOUNT_ROW =
  '<div class="row"><dt>{{label}}</dt> <dd>{{value}}</dd></div>';

const TOTALS = `
<div class="totals">
  <dl>
    {{#totalRows}}${AMOUNT_ROW}{{/totalRows}}
    {{#finalRow}}
    <div class="row final-row"><dt>{{label}} <small>{{caption}}</small></dt> <dd>{{value}}</dd></div>
    {{/finalRow}}
  </dl>
  {{#feeRows.length}}<dl class="fees">{{#feeRows}}${AMOUNT_ROW}{{/feeRows}}</dl>{{/feeRows.length}}
</div>`;

export const DOCUMENT_TEMPLATE = `
<article{{#hasLongAmounts}} class="long-amounts"{{/hasLongAmounts}}>
  {{>header}}
  <div class="content">
    ${LINE_ITEMS}
    <div class="summary">
      ${TOTALS}
      {{#notes}}
      <section class="notes"><h2 class="label">Notes</h2><p class="multiline">{{.}}</p></section>
      {{/notes}}
    </div>
    {{#isPaid}}
    <section class="receipt">
      <h2 class="label">{{headline.label}}</h2>
      <p><strong>{{headline.value}}</strong> · {{headline.caption}}</p>
    </section>
    {{/isPaid}}
    {{#howToPay.lines.length}}
    <section class="how-to-pay">
      <h2 class="label">How to pay</h2>
      {{#howToPay.lines}}<p>{{.}}</p>{{/howToPay.lines}}
    </section>
    {{/howToPay.lines.length}}
    {{#terms}}
    <section><h2 class="label">Terms</h2><p class="multiline">{{.}}</p></section>
    {{/terms}}
    {{#approval}}
    <section class="approval">
      <h2 class="label">{{label}}</h2>
      {{#signature}}<img class="signature" src="{{.}}" alt="Signature">{{/signature}}
      <p><strong>{{name}}</strong></p>
      <p>{{time}}</p>
    </section>
    {{/approval}}
  </div>
</article>
{{{panelHtml}}}
<footer>
  <p class="closing">{{closing}}</p>
  <address>
    <div class="narrow-only">{{>businessAddress}}</div>
    <p>{{business.contact}}</p>
  </address>
</footer>`;
