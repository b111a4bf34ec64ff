import {renderEmail} from './renderEmail.js';

const ROLE_SUMMARIES = {
  crew: 'You’ll see your schedule and jobs, add photos and collect sign-offs, with or without signal.',
  owner: 'As an owner, you’ll run quotes, jobs, invoices and the crew.',
};

export function renderInviteEmail({invite, business, senderName}) {
  return {
    ...renderEmail({
      subject: `Join ${business.name} on Crewslip`,
      sender: {name: business.name, address: business.address},
      paragraphs: [
        `Hi ${invite.name},`,
        `${senderName} invited you to join ${business.name} on Crewslip. ${ROLE_SUMMARIES[invite.role]}`,
        `Install the Crewslip app, sign in with ${invite.email} and accept the invite.`,
      ],
      closingLines: [
        'Already on Crewslip with another business? Leave it in Settings first.',
        'If you weren’t expecting this, you can ignore it.',
      ],
    }),
    fromName: business.name,
    replyTo: business.email || null,
  };
}
