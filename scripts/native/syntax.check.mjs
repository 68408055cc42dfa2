// Parses the Swift and Kotlin under modules/. This finds syntax errors only, not type errors.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { PROJECT_ROOT } from './project.mjs';

const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'modules');
const EXTENSIONS = { swift: '.swift', kotlin: '.kt' };

registerDynamicLanguage({ swift, kotlin });

function listDescendants(node) {
  return node.children().flatMap((child) => [child, ...listDescendants(child)]);
}

/** The parser marks unexpected tokens with an ERROR node and a missing token with an empty node. */
function findErrorLineNumbers(language, source) {
  const root = parse(language, source).root();
  return [root, ...listDescendants(root)]
    .filter((node) => node.kind() === 'ERROR' || node.text() === '')
    .map((node) => node.range().start.line + 1);
}

for (const [language, extension] of Object.entries(EXTENSIONS)) {
  describe(`${language} syntax`, () => {
    const sourcePaths = readdirSync(MODULES_DIRECTORY, { recursive: true }).filter((filePath) =>
      filePath.endsWith(extension),
    );

    it('finds source files', () => {
      assert.notEqual(sourcePaths.length, 0);
    });

    it('detects a missing closing brace', () => {
      assert.notDeepEqual(findErrorLineNumbers(language, 'class Example { var count = 1'), []);
    });

    for (const sourcePath of sourcePaths) {
      it(`is valid in ${sourcePath}`, () => {
        const source = readFileSync(path.join(MODULES_DIRECTORY, sourcePath), 'utf8');
        assert.deepEqual(findErrorLineNumbers(language, source), []);
      });
    }
  });
}
