import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';

const BANNED =
  /\b(AI|LLM|prompt|provider|sandbox|internal|debug|geocod\w+|lat\/lng|endpoint|payload|schema|developer|experimental|zero|0 results)\b/i;

/** Text between tags, and strings with a space or a leading capital, which keys and paths do not have. */
function phrasesIn(node: ts.Node): string[] {
  if (ts.isJsxText(node)) return [node.text];
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))
    return /^[A-Z]| /.test(node.text) ? [node.text] : [];
  return node.getChildren().flatMap(phrasesIn);
}

test('screens show no implementation words', () => {
  const phrases = readdirSync(__dirname, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) =>
      phrasesIn(
        ts.createSourceFile(file, readFileSync(join(__dirname, file), 'utf8'), ts.ScriptTarget.Latest, true),
      ),
    );
  expect(phrases).toContain('Find routes');
  expect(phrases.filter((phrase) => BANNED.test(phrase))).toEqual([]);
});
