import helmet from 'helmet';

/** Allows nothing inline and nothing from another origin. */
export const CSP_DIRECTIVES = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  connectSrc: ["'self'"],
  fontSrc: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
  imgSrc: ["'self'", 'data:'],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
};

function setPrivacyHeaders(request, response, next) {
  response.set({
    'Cache-Control': 'no-store',
    'X-Robots-Tag': 'noindex, nofollow',
  });
  next();
}

/** A page's URL is its credential: it must reach no index, cache or referrer. */
export const SECURITY_MIDDLEWARE = [
  helmet({
    contentSecurityPolicy: {useDefaults: false, directives: CSP_DIRECTIVES},
    referrerPolicy: {policy: 'no-referrer'},
  }),
  setPrivacyHeaders,
];
