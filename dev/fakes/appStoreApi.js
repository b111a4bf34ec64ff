import {generateKeyPairSync, verify} from 'node:crypto';
import express from 'express';

const NOT_FOUND_ERROR = {
  errorCode: 4040010,
  errorMessage: 'Transaction id not found.',
};
const MAX_TOKEN_LIFETIME_SECONDS = 3600;

function encodeJws(payload) {
  return [{alg: 'ES256'}, payload, 'unsigned']
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
}

function decodeSegment(segment) {
  return JSON.parse(Buffer.from(segment, 'base64url'));
}

/**
 * Fake of the App Store Server API's Get All Subscription Statuses, served at
 * `/production` and `/sandbox`. `subscriptions` maps a transaction id to
 * `{environment, status, transaction, renewal}`. `errorStatuses` maps an
 * environment to the HTTP status of all its responses.
 */
export function createFakeAppStoreApi({appId}) {
  const keys = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const credentials = {
    issuerId: 'fake-issuer',
    keyId: 'FAKEKEY001',
    privateKey: keys.privateKey.export({type: 'pkcs8', format: 'pem'}),
  };
  const subscriptions = new Map();
  const errorStatuses = {};

  function isAuthorized(request) {
    const [header, payload, signature] = request
      .get('Authorization')
      .replace('Bearer ', '')
      .split('.');
    const {alg, kid, typ} = decodeSegment(header);
    const {iss, aud, bid, iat, exp} = decodeSegment(payload);
    return (
      alg === 'ES256' &&
      typ === 'JWT' &&
      kid === credentials.keyId &&
      iss === credentials.issuerId &&
      aud === 'appstoreconnect-v1' &&
      bid === appId &&
      exp - iat <= MAX_TOKEN_LIFETIME_SECONDS &&
      verify(
        'sha256',
        Buffer.from(`${header}.${payload}`),
        {key: keys.publicKey, dsaEncoding: 'ieee-p1363'},
        Buffer.from(signature, 'base64url'),
      )
    );
  }

  const app = express();
  app.get('/:environment/inApps/v1/subscriptions/:id', (request, response) => {
    const {environment, id} = request.params;
    const errorStatus = isAuthorized(request)
      ? errorStatuses[environment]
      : 401;
    if (errorStatus) {
      return response.sendStatus(errorStatus);
    }
    if (subscriptions.get(id)?.environment !== environment) {
      return response.status(404).json(NOT_FOUND_ERROR);
    }

    const {status, transaction, renewal} = subscriptions.get(id);
    const lastTransaction = {
      status,
      originalTransactionId: transaction.originalTransactionId,
      signedTransactionInfo: encodeJws(transaction),
      signedRenewalInfo: encodeJws(renewal),
    };
    return response.json({
      bundleId: appId,
      data: [
        {subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction]},
      ],
    });
  });

  return {app, credentials, subscriptions, errorStatuses};
}
