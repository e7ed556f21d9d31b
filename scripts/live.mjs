// Starts the app on the public OpenStreetMap servers, once the owner has agreed to their policies.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

const CONSENT_FILE = '.expo/public-servers.json';

const POLICIES = `The public OpenStreetMap servers are run by volunteers. They suit trying the app, not shipping it.

  Routes (OSRM)       https://fossgis.de/arbeitsgruppen/osm-server/nutzungsbedingungen/
                      One request a second. No product may rest substantially on it.
  Places (Overpass)   https://dev.overpass-api.de/overpass-doc/en/preface/commons.html
                      About 10,000 queries and 1 GB a day. An app for the public needs its own server.
  Search (Nominatim)  https://operations.osmfoundation.org/policies/nominatim/
                      One request a second for all users together. No search as you type.
`;

async function askForConsent() {
  const terminal = createInterface({ input: process.stdin });
  const lines = terminal[Symbol.asyncIterator]();
  const ask = async (question) => {
    process.stdout.write(question);
    return ((await lines.next()).value ?? '').trim();
  };
  try {
    const contact = await ask('An email address at which the operators can reach you: ');
    if (!/^[!-~]+@[!-~]+\.[!-~]+$/.test(contact)) return null;
    return /^y(es)?$/i.test(await ask('Do you accept the three policies? (yes/no) ')) ? { contact } : null;
  } finally {
    terminal.close();
  }
}

console.log(POLICIES);
const consent = existsSync(CONSENT_FILE)
  ? JSON.parse(readFileSync(CONSENT_FILE, 'utf8'))
  : await askForConsent();
if (!consent) {
  console.error('\nNot started: the public servers need an email address and a yes.');
  process.exit(1);
}
mkdirSync('.expo', { recursive: true });
writeFileSync(CONSENT_FILE, JSON.stringify(consent));
console.log(`Using ${consent.contact}. Delete ${CONSENT_FILE} to be asked again.`);

const { status } = spawnSync(
  process.execPath,
  ['scripts/expo.mjs', 'start', '--web', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_OSRM_URL: 'https://routing.openstreetmap.de/routed-car',
      EXPO_PUBLIC_OVERPASS_URL: 'https://overpass-api.de/api',
      EXPO_PUBLIC_NOMINATIM_URL: 'https://nominatim.openstreetmap.org',
      EXPO_PUBLIC_CONTACT: consent.contact,
    },
  },
);
process.exit(status ?? 1);
