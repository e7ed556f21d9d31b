// Lists the reference rows around a point. Each argument is "lat lon km pattern".
import { loadReferences } from './guide/references';

const MAX_ROWS = 40;

const near = loadReferences();

for (const query of process.argv.slice(2)) {
  const [lat, lon, km, ...words] = query.split(' ');
  const pattern = new RegExp(words.join(' '), 'i');
  const found = near({ lat: Number(lat), lon: Number(lon) }, Number(km) * 1000).filter(({ name, type }) =>
    pattern.test(`${name} [${type}]`),
  );
  console.log(`${query}: ${found.length} found`);
  for (const row of found.slice(0, MAX_ROWS))
    console.log(`  ${row.name} [${row.type || row.list}] ${row.lat.toFixed(3)} ${row.lon.toFixed(3)}`);
}
