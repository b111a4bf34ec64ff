import express from 'express';
import {formatMoney} from '../../../functions/domain/money/format.js';
import {renderHtmlPage} from '../../../functions/domain/templates/renderHtmlPage.js';
import {renderTemplate} from '../../../functions/domain/templates/renderTemplate.js';
import {getRefundedAmount, getSessionStatus} from './objects.js';
import {DELIVERY_COUNTS} from './webhooks.js';

const CSS = `
main { max-width: 560px; margin: auto; padding: 16px; }
section { display: grid; gap: 8px; margin-top: 16px; padding: 16px; border: 1px solid var(--border); border-radius: 8px; }
form { display: inline; }
button { min-height: 44px; margin: 2px 0; padding: 0 16px; font: inherit; }`;

const TEMPLATE = `
<h1>{{title}}</h1>
<p>A local fake of Stripe. No money moves.</p>
{{#sections}}
<section>
  <h2>{{heading}}</h2>
  {{#lines}}<p>{{.}}</p>{{/lines}}
  <div>{{#buttons}}<form method="post" action="{{url}}"><button>{{label}}</button></form> {{/buttons}}</div>
  {{#backUrl}}<a href="{{.}}">Back</a>{{/backUrl}}
</section>
{{/sections}}`;

function sendPage(response, title, sections) {
  const mainHtml = renderTemplate(TEMPLATE, {title, sections});
  const headHtml = '<link rel="icon" href="data:,">';
  response.send(renderHtmlPage({title, css: CSS, mainHtml, headHtml}));
}

function createButton(label, actionName, input) {
  return {label, url: `/actions/${actionName}?${new URLSearchParams(input)}`};
}

function formatAmount(amount, {currency}) {
  return formatMoney(amount, {
    currency: currency.toUpperCase(),
    locale: 'en-US',
  });
}

function describeCheckout({state, clock}, session) {
  const status = getSessionStatus(session, clock);
  const backUrl = session.cancel_url;
  if (status !== 'open') {
    return {heading: `This checkout is ${status}`, backUrl};
  }
  const input = {sessionId: session.id, redirectUrl: session.success_url};
  return {
    heading: state.accounts[session.account].name,
    lines: session.line_items.map(
      ({price_data: price}) =>
        `${price.product_data.name}: ${formatAmount(price.unit_amount, session)}`,
    ),
    buttons: [
      createButton(
        `Charge ${formatAmount(session.amount_total, session)}`,
        'payCheckout',
        input,
      ),
      createButton('Leave processing', 'payCheckout', {
        ...input,
        status: 'processing',
      }),
    ],
    backUrl,
  };
}

function describePayment(state, session) {
  const {id: sessionId, amount_total: total} = session;
  const {id, status} = state.paymentIntents[session.payment_intent];
  const buttonsByStatus = {
    succeeded: [
      createButton('Refund half', 'refundPayment', {
        sessionId,
        amount: Math.floor(total / 2),
      }),
      createButton('Refund the rest', 'refundPayment', {sessionId}),
    ],
    processing: [
      createButton('Succeed', 'completePayment', {
        sessionId,
        status: 'succeeded',
      }),
      createButton('Fail', 'completePayment', {
        sessionId,
        status: 'requires_payment_method',
      }),
    ],
  };
  return {
    heading: `${session.payment_intent_data.description}: ${status}`,
    lines: [
      `${formatAmount(total, session)}, ${formatAmount(getRefundedAmount(state, id), session)} refunded`,
    ],
    buttons: buttonsByStatus[status],
  };
}

function listDashboardSections({state, switches}) {
  return [
    {
      heading: `API: ${switches.apiMode}`,
      buttons: ['up', 'down', 'dropNextResponse'].map(mode =>
        createButton(mode, 'setApiMode', {mode}),
      ),
    },
    {
      heading: `Webhooks: ${switches.webhookMode}`,
      buttons: Object.keys(DELIVERY_COUNTS).map(mode =>
        createButton(mode, 'setWebhookMode', {mode}),
      ),
    },
    ...Object.values(state.accounts).map(account => ({
      heading: `${account.name}: ${account.status}`,
      buttons: ['active', 'restricted', 'rejected', 'revoked'].map(status =>
        createButton(status, 'setAccountStatus', {
          accountId: account.id,
          status,
        }),
      ),
    })),
    ...Object.values(state.sessions)
      .filter(session => session.payment_intent)
      .map(session => describePayment(state, session)),
  ];
}

/** Serves the hosted onboarding and checkout pages, and a dashboard at `/`. */
export function createPageRouter(fake, actions) {
  const {state} = fake;
  const router = express.Router();

  router.get('/', (request, response) =>
    sendPage(response, 'Dashboard', listDashboardSections(fake)),
  );

  router.get('/checkout/:id', ({params}, response) =>
    sendPage(response, 'Checkout', [
      describeCheckout(fake, state.sessions[params.id]),
    ]),
  );

  router.get('/onboarding/:id', ({params}, response) => {
    const link = state.accountLinks[params.id];
    if (link.isUsed) {
      response.redirect(link.refresh_url);
      return;
    }
    link.isUsed = true;
    const {accountId, return_url: returnUrl} = link;
    const input = {accountId, status: 'active', redirectUrl: returnUrl};
    sendPage(response, 'Onboarding', [
      {
        heading: state.accounts[accountId].name,
        buttons: [createButton('Submit details', 'setAccountStatus', input)],
        backUrl: returnUrl,
      },
    ]);
  });

  router.post('/actions/:name', async ({params, query, body}, response) => {
    await actions[params.name]({...query, ...body});
    response.redirect(303, query.redirectUrl ?? '/');
  });

  return router;
}
