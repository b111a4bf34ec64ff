import {once} from 'node:events';
import {createServer} from 'node:http';
import {createHttpApp} from '~server/http/createHttpApp';
import {registerCleanup} from './cleanup';
import {getCallerUser} from './operations';

/** Serves the HTTP app on a loopback port. Sets and returns `config.serverUrl`. */
export async function startHttpServer(context) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => {
    server.close();
    server.closeAllConnections();
  });

  context.config.serverUrl = `http://127.0.0.1:${server.address().port}`;
  server.on('request', createHttpApp(context));
  return context.config.serverUrl;
}

function encodeJwtSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Returns headers with an unsigned ID token, as the Auth emulator issues. */
export function createAuthHeaders({auth}, caller) {
  const {projectId} = auth.app.options;
  const {uid, email} = getCallerUser(caller);
  const nowSeconds = Math.ceil(Date.now() / 1000);
  const header = encodeJwtSegment({alg: 'none', typ: 'JWT'});
  const claims = encodeJwtSegment({
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: uid,
    email,
    auth_time: nowSeconds,
    iat: nowSeconds,
    exp: nowSeconds + 3600,
  });
  return {Authorization: `Bearer ${header}.${claims}.`};
}
