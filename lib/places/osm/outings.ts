import type { Category, Tags } from '@/lib/places/types';

export const NOT_LAKES = ['river', 'stream', 'canal', 'ditch', 'wastewater', 'basin', 'moat'];

const OTHER_USES = Object.entries({
  footway: ['sidewalk', 'crossing', 'access_aisle', 'traffic_island'],
  water: NOT_LAKES,
  landuse: ['basin', 'cemetery', 'aquaculture'],
  reservoir_type: ['tailings', 'sewage', 'evaporator', 'cooling'],
  leisure: ['swimming_pool', 'dog_park', 'golf_course'],
  amenity: ['fountain'],
  golf: ['water_hazard', 'lateral_water_hazard', 'cartpath', 'path'],
  boundary: ['aboriginal_lands'],
  protect_class: ['22', '24'],
  historic: ['district'],
  place: ['square'],
  'network:type': ['node_network', 'basic_network'],
});

const anyWord = (...patterns: string[]) => new RegExp(`\\b(${patterns.join('|')})s?(?![a-z])`, 'i');

const WORKS = [
  'drainage|(re|de)tention|storm ?water|sewage|sewer|waste ?water|treatment|tailings|settling|evaporation',
  '(water|utility) (authority|company|department|district|tank|tower)$',
];

/** Mappers put the tags of parks, lakes and trails on much else, and only the name tells. */
const OTHER_USES_BY_NAME: Partial<Record<Category, RegExp>> = {
  lake: anyWord(
    ...WORKS,
    '(cooling|ash|sediment|stock|irrigation|fire) (pond|basin|tank)',
    'swimming pool',
    '^pool$',
  ),
  scenic: anyWord('(bird|duck|deer|hunting) (blind|hide|stand)'),
  park: anyWord(
    ...WORKS,
    'ball ?(park|field)|(base|soft|foot|basket|volley|pickle)ball|soccer|tennis|little league|intramural|golf',
    '(athletic|sports?|practice|playing|community|school) (\\w+ )?(field|complex)|(athletic|sports|youth) park',
    'recreation(al)? (center|complex)|playground|play ?lot|tot lot|(skate|dog|mini|pocket) ?park|swimming pool',
    '(business|industrial|office|trailer|mobile home|rv) park|hoa|homeowners|easement|cemetery|parklet',
    '^(plaza|plaça|piazza)|(plaza|square)$',
  ),
  trail: anyWord(
    'fixme',
    '(connector|link|cut-?off|access|bailout|parking lot)( trail| path)?$',
    '(street|avenue|alley|sidewalk|driveway|cart path)$',
  ),
};

const LONG_DISTANCE = /^[inr]wn$/;
/** "Gaflei - Silum" or "12-34". */
const FROM_TO = /\S [-–—>]+ \S|^\d+-\d+$/;
const NAMED_WALK = /trail|loop|path|way|walk|route|weg|steig|pfad|tour|runde|senti?er|chemin|cam[ií]/i;

export const isFamous = (tags: Tags) => Boolean(tags.wikipedia) || tags.tourism === 'attraction';

export const isLongDistance = ({ network = '' }: Tags) => LONG_DISTANCE.test(network);

/** In the Alps, every stretch between two signposts is mapped as a route, named after its ends. */
const isSignpostedLink = (tags: Tags, name: string) =>
  'route' in tags && !isLongDistance(tags) && FROM_TO.test(name) && !NAMED_WALK.test(name);

/** False for what carries an outdoor tag but is nowhere to go for an outing. */
export function isOuting(tags: Tags, category: Category): boolean {
  const { name = '' } = tags;
  if (OTHER_USES.some(([key, values]) => values.includes(tags[key] ?? ''))) return false;
  if (isFamous(tags) || tags.highway === 'trailhead' || tags.roundtrip === 'yes') return true;
  return !OTHER_USES_BY_NAME[category]?.test(name) && !isSignpostedLink(tags, name);
}
