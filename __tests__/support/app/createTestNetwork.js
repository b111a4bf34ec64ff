import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {getDevAddresses} from '~dev/addresses';
import {startFirestoreRelay} from './startFirestoreRelay';

const PROXIED_SERVICES = ['auth', 'firestore', 'functions'];

/**
 * One device's network: a TCP proxy in front of each emulator, and the matching
 * `connectivity` adapter. The modes of `setMode` are:
 *
 * - `online`
 * - `offline`: connections are reset, and `connectivity` reports it
 * - `hanging`: reported as online, but no data passes
 * - `dropping-responses`: requests arrive, and their responses are lost
 */
export async function createTestNetwork() {
  const {host, ports, serverUrl} = getDevAddresses({
    basePort: process.env.CREWSLIP_BASE_PORT,
  });
  const relay = await startFirestoreRelay({host, port: ports.firestore});
  const serverPorts = {...ports, firestore: relay.port};
  const listeners = new Set();
  const deviceSockets = new Set();
  let mode = 'online';

  function forwardConnection(deviceSocket, port) {
    if (mode === 'offline') {
      deviceSocket.resetAndDestroy();
      return;
    }
    const serverSocket = connect({port, host, noDelay: true});
    const closeSockets = () => {
      deviceSockets.delete(deviceSocket);
      deviceSocket.end();
      serverSocket.destroy();
    };
    deviceSockets.add(deviceSocket);
    deviceSocket.on(
      'data',
      data => mode !== 'hanging' && serverSocket.write(data),
    );
    serverSocket.on(
      'data',
      data => mode === 'online' && deviceSocket.write(data),
    );
    for (const socket of [deviceSocket, serverSocket]) {
      socket.on('close', closeSockets).on('error', closeSockets);
    }
  }

  function setMode(nextMode) {
    // A connection that has lost data cannot continue.
    if (mode !== 'online' || nextMode === 'offline') {
      deviceSockets.forEach(socket => socket.destroy());
    }
    const isReportedChange = (mode === 'offline') !== (nextMode === 'offline');
    mode = nextMode;
    if (isReportedChange) {
      listeners.forEach(listener => listener());
    }
  }

  const proxies = [];
  const proxyPorts = {};
  for (const service of PROXIED_SERVICES) {
    const proxy = createServer({noDelay: true}, socket =>
      forwardConnection(socket, serverPorts[service]),
    );
    await once(proxy.listen(0, host), 'listening');
    proxies.push(proxy);
    proxyPorts[service] = proxy.address().port;
  }

  return {
    addresses: {
      host,
      ports: proxyPorts,
      serverUrl: serverUrl.replace(
        `:${ports.functions}`,
        `:${proxyPorts.functions}`,
      ),
    },
    connectivity: {
      isOnline: () => mode !== 'offline',
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    setMode,
    close() {
      setMode('offline');
      proxies.forEach(proxy => proxy.close());
      return relay.close();
    },
  };
}
