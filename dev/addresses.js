/** The `demo-` prefix keeps the Firebase tools from contacting a real project. */
export const PROJECT_ID = 'demo-crewslip';

export const DEFAULT_BASE_PORT = 9100;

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
];

/** Returns the local services' addresses: consecutive ports from `basePort`. */
export function getDevAddresses({
  host = '127.0.0.1',
  basePort = DEFAULT_BASE_PORT,
} = {}) {
  const ports = Object.fromEntries(
    SERVICE_NAMES.map((name, index) => [name, Number(basePort) + index]),
  );
  return {
    host,
    ports,
    serverUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/handleHttpRequest`,
  };
}
