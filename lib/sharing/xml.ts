/** Markup that is already escaped. A plain string is always text. */
export interface Xml {
  markup: string;
}

/** XML cannot hold control characters or half of a surrogate pair, even escaped. */
const FORBIDDEN = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

// A parser would turn the last four into plain line feeds.
const escape = (text: string) =>
  text
    .replace(FORBIDDEN, '')
    .replace(
      /[&<>"\r\u0085\u2028\u2029]/g,
      (character) => ENTITIES[character] ?? `&#${character.charCodeAt(0)};`,
    );

export function element(
  name: string,
  attributes: Record<string, string>,
  content: string | readonly (Xml | undefined)[],
): Xml {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${escape(value)}"`);
  const inner =
    typeof content === 'string' ? escape(content) : content.map((child) => child?.markup ?? '').join('');
  return { markup: `<${name}${pairs.join('')}${inner ? `>${inner}</${name}>` : '/>'}\n` };
}

/** Left out when there is no text. */
export const textElement = (name: string, text: string | undefined) =>
  text ? element(name, {}, text) : undefined;
