import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

test('only the web preview imports the test purchase, so no phone bundle can hold it', () => {
  const importers = ['app', 'components', 'lib']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .filter((file) => /localBilling'|billing\.web'/.test(readFileSync(file, 'utf8')));
  expect(importers).toEqual([join('lib', 'device', 'billing.web.ts')]);
});
