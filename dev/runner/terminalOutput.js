import {stripVTControlCharacters} from 'node:util';
import {TEST_LOGINS} from '../testLogins.js';

const PHONE_SERVICE_NAMES = ['metro', 'auth', 'firestore', 'functions'];

// Blank lines, the Firebase CLI's info lines, debug entries and Metro's progress bars.
const ROUTINE_LINE_PATTERN = /^\s*$|^i\s|"severity":"DEBUG"|░/;

function formatPhoneInstructions({host, ports}) {
  const phonePorts = PHONE_SERVICE_NAMES.map(name => ports[name]).join(' ');
  return `
On a phone (Metro is on ${host}:${ports.metro})
  iOS simulator     npm run ios
  Android emulator  npm run android
  Android by USB    for port in ${phonePorts}; do adb reverse tcp:$port tcp:$port; done
                    npm run android
`;
}

export function printInstructions({host, ports}, {isBrowserOnly}) {
  const logins = Object.values(TEST_LOGINS).map(
    ({name, email, role}) => `  ${email} (${name}, ${role})`,
  );
  console.log(`
Crewslip is running. Press Ctrl-C to stop.

In a browser (the first bundle takes a minute or two)
  http://${host}:${ports.web}
${isBrowserOnly ? '' : formatPhoneInstructions({host, ports})}
Test logins (each code is printed here; any other email starts a new business)
${logins.join('\n')}

Services
  Inbox      http://${host}:${ports.inbox}
  Stripe     http://${host}:${ports.stripe} (a local fake)
  Auth       ${host}:${ports.auth}
  Firestore  ${host}:${ports.firestore}
  Functions  ${host}:${ports.functions}
  Metro      ${host}:${ports.metro}
`);
}

/** Prints the services' output and each email's subject, which has the code. */
export function printActivity({events, signal}) {
  events.on('email', ({to, subject}) =>
    console.log(`[inbox] ${to[0].address}: ${subject}`),
  );
  events.on('output', ({name, line}) => {
    if (
      !signal.aborted &&
      !ROUTINE_LINE_PATTERN.test(stripVTControlCharacters(line))
    ) {
      console.log(`[${name}] ${line}`);
    }
  });
}
