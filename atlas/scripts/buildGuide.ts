import { writeFileSync } from 'node:fs';

import { compileGuide } from './guide/compile';

const rows = compileGuide();
writeFileSync('lib/places/atlas/guide.json', `${JSON.stringify(rows, null, 2)}\n`);
console.log(`${rows.length} places`);
