/** The `demo-` prefix keeps the Firebase tools from contacting a real project. */
export const PROJECT_ID = 'demo-crewslip';

export const DEFAULT_BASE_PORT = 9100;

/** Debug builds of the phone app request their bundle from this port. */
const DEFAULT_METRO_PORT = 8081;

const SERVICE_NAMES = [
  'web',
  'inbox',
  'smtp',
  'auth',
  'firestore',
  'functions',
  'stripe',
  'firestoreWebSocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'metro',
];

/** Returns the local services' addresses: consecutive ports from `basePort`. */
export function getDevAddresses({
  host = '127.0.0.1',
  basePort = DEFAULT_BASE_PORT,
} = {}) {
  const ports = Object.fromEntries(
    SERVICE_NAMES.map((name, index) => [name, Number(basePort) + index]),
  );
  if (Number(basePort) === DEFAULT_BASE_PORT) {
    ports.metro = DEFAULT_METRO_PORT;
  }
  return {
    host,
    ports,
    serverUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/handleHttpRequest`,
  };
}
