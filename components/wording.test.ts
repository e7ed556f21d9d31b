import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';

const IMPLEMENTATION_WORDS =
  /\b(AI|LLM|prompt|provider|sandbox|internal|debug|geocod\w+|lat\/lng|endpoint|payload|schema|developer|experimental|zero|0 results)\b/i;

/** "Open" and "clear" are fine as verbs, so they are banned only where they describe a place. */
const CLAIMS =
  /\b((is|are|now|currently|still) (open|clear)|(open|clear) (now|today|roads?|trails?)|real[- ]time|offline[- ]ready|insider tips?)\b/i;

/** Text between tags, and strings with a space or a leading capital, which keys and paths do not have. */
function phrasesIn(node: ts.Node): string[] {
  if (ts.isJsxText(node)) return [node.text.replace(/\s+/g, ' ')];
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))
    return /^[A-Z]| /.test(node.text) ? [node.text] : [];
  return node.getChildren().flatMap(phrasesIn);
}

const phrases = [__dirname, join(__dirname, '../lib')].flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) =>
      phrasesIn(
        ts.createSourceFile(file, readFileSync(join(folder, file), 'utf8'), ts.ScriptTarget.Latest, true),
      ),
    ),
);

test('the scan reaches the screens and the wording in lib', () => {
  expect(phrases).toEqual(expect.arrayContaining(['Find routes', 'Give the hike a title.']));
});

test.each([
  ['implementation words', IMPLEMENTATION_WORDS, 'The provider sent 0 results'],
  ['claims about what it cannot know', CLAIMS, 'This trail is open'],
])('the app shows no %s', (_, banned, example) => {
  expect([example, ...phrases].filter((phrase) => banned.test(phrase))).toEqual([example]);
});
