// Starts the app on the public OpenStreetMap servers, once the owner has agreed to their policies.
// `--only=overpass,osrm` takes just those. A server that the environment already sets is kept.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

const CONSENT_FILE = '.expo/public-servers.json';
const ONLY = '--only=';

const { notice, contactPattern, servers } = JSON.parse(
  readFileSync(new URL('../lib/places/publicServers.json', import.meta.url), 'utf8'),
);
const variableOf = ({ name }) => `EXPO_PUBLIC_${name.toUpperCase()}_URL`;

const options = process.argv.slice(2);
const known = servers.map(({ name }) => name);
const wanted =
  options
    .find((option) => option.startsWith('--only'))
    ?.slice(ONLY.length)
    .split(',') ?? known;
if (!wanted.every((name) => known.includes(name))) {
  console.error(`Not started: write ${ONLY} with one or more of ${known.join(',')}.`);
  process.exit(1);
}
const chosen = servers.filter((server) => wanted.includes(server.name) && !process.env[variableOf(server)]);

async function askForConsent() {
  const terminal = createInterface({ input: process.stdin });
  const lines = terminal[Symbol.asyncIterator]();
  const ask = async (question) => {
    process.stdout.write(question);
    return ((await lines.next()).value ?? '').trim();
  };
  try {
    const contact = await ask('An email address at which the operators can reach you: ');
    if (!new RegExp(contactPattern).test(contact)) return null;
    return /^y(es)?$/i.test(await ask('Do you accept these policies? (yes/no) '))
      ? { contact, accepted: chosen.map(({ name }) => name) }
      : null;
  } finally {
    terminal.close();
  }
}

console.log(`${notice}\n`);
for (const { title, policy, policyUrl } of chosen)
  console.log(`  ${title}\n    ${policy}\n    ${policyUrl}\n`);
const earlier = existsSync(CONSENT_FILE) ? JSON.parse(readFileSync(CONSENT_FILE, 'utf8')) : null;
const isAccepted = earlier && chosen.every(({ name }) => earlier.accepted?.includes(name));
const consent = isAccepted ? earlier : await askForConsent();
if (!consent) {
  console.error('\nNot started: the public servers need an email address and a yes.');
  process.exit(1);
}
mkdirSync('.expo', { recursive: true });
writeFileSync(CONSENT_FILE, JSON.stringify(consent));
console.log(`Using ${consent.contact}. Delete ${CONSENT_FILE} to be asked again.`);

const { status } = spawnSync(
  process.execPath,
  ['scripts/expo.mjs', 'start', '--web', ...options.filter((option) => !option.startsWith(ONLY))],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...Object.fromEntries(chosen.map((server) => [variableOf(server), server.url])),
      EXPO_PUBLIC_CONTACT: consent.contact,
    },
  },
);
process.exit(status ?? 1);
