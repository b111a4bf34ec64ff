import express from 'express';
import {sendMessagePage} from '../pages/sendMessagePage.js';

const RETURN_PATH = '/stripe/onboarding/return';
const REFRESH_PATH = '/stripe/onboarding/refresh';

// The browser is not signed in, so only the app can request a new link.
const MESSAGES = {
  [RETURN_PATH]: {
    title: 'Go back to Crewslip',
    paragraphs: [
      'You can close this page. Online payments in the app shows whether Stripe needs anything else.',
    ],
  },
  [REFRESH_PATH]: {
    title: 'This Stripe link has expired',
    paragraphs: [
      'Go back to Online payments in Crewslip to carry on where you left off.',
    ],
  },
};

export function getOnboardingUrls({serverUrl}) {
  return {
    returnUrl: `${serverUrl}${RETURN_PATH}`,
    refreshUrl: `${serverUrl}${REFRESH_PATH}`,
  };
}

export function createOnboardingRouter() {
  const router = express.Router();
  for (const [path, message] of Object.entries(MESSAGES)) {
    router.get(path, (request, response) =>
      sendMessagePage(response, {status: 200, ...message}),
    );
  }
  return router;
}
