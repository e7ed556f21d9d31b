/** What a map's link holds: coordinates as text, or words to search for. */
export interface LinkContent {
  coordinates?: string;
  name?: string;
}

const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`(?:loc:)?[ +]*${NUMBER}[ +]*,[ +]*${NUMBER}(?![\d.]|[ +]*[a-z])`;
const parameter = (names: string) => String.raw`[?&:](?:${names})=`;
const patterns = (...sources: string[]) => sources.map((source) => new RegExp(source, 'i'));

/** Where a link puts its pin. */
const PINS = patterns(
  String.raw`^.*!3d${NUMBER}!4d${NUMBER}`,
  parameter('destination|daddr|coordinate|query|q') + PAIR,
  String.raw`^(?=.*[?&]mlat=${NUMBER})(?=.*[?&]mlon=${NUMBER})`,
  String.raw`/(?:place|search)/${PAIR}`,
  String.raw`/dir/(?:[^/@]*/)+${PAIR}/?(?:@|data=|\?|$)`,
  parameter('ll') + PAIR,
  // Android's "geo:0,0" means that the query says where.
  String.raw`^geo:(?!0,0(?:\?|$))${PAIR}`,
);
const NAMES = patterns(
  parameter('name|destination|daddr|query|q') + '([^&#]+)',
  parameter('address') + '([^&#]+)',
  String.raw`/maps/(?:place|search)/([^/?@]+)`,
  String.raw`/dir/(?:[^/@]*/)+([^/?@=]+)/?(?:@|data=|\?|$)`,
  String.raw`plus\.codes/([^/?]+)`,
);
/** Where its map is centred, which may be far from the place that it names. */
const VIEWS = patterns(`/@${PAIR}`, String.raw`map=[\d.]+/${NUMBER}/${NUMBER}`, parameter('center') + PAIR);

const LINK =
  /\b(?:https?:\/\/|geo:|google\.navigation:|(?:www|maps)\.[a-z.]+\/|(?:goo\.gl|google\.com|plus\.codes)\/)\S*/i;
const PLUS_AS_SPACE = /(?<!^[2-9CFGHJMPQRVWX]{4,8})\+/g;

/** Unlike `decodeURIComponent`, it forgives a link that was cut short. */
function decoded(text: string): string {
  return text.replace(/(%[\da-f]{2})+/gi, (bytes) => {
    try {
      return decodeURIComponent(bytes);
    } catch {
      return ' ';
    }
  });
}

function firstMatch(candidates: readonly RegExp[], link: string) {
  return candidates.map((pattern) => pattern.exec(link)?.slice(1)).find(Boolean);
}

/** Reads a Google, Apple, OpenStreetMap or `geo:` link without opening it. Null when the text has no link. */
export function readMapLink(text: string): LinkContent | null {
  const link = LINK.exec(text);
  if (!link) return null;
  const pin = firstMatch(PINS, decoded(link[0]))?.join(', ');
  const named = decoded(firstMatch(NAMES, link[0])?.[0]?.replace(PLUS_AS_SPACE, ' ') ?? '').trim();
  if (!pin && named) return { name: named };
  // A shared message has the name before the link, and `geo:` has it in brackets after the position.
  const names = [text.slice(0, link.index).trim(), /\d ?\((.+)\)$/.exec(named)?.[1], named];
  return {
    coordinates: pin ?? firstMatch(VIEWS, decoded(link[0]))?.join(', '),
    name: pin && names.find((name) => name && /\p{L}{4}/u.test(name)),
  };
}
