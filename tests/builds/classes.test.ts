import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import tailwind from '../../tailwind.config';
import { readText, ROOT } from './tools';

const SCALES = {
  spacing:
    /(?<=[\s'"`]-?)(?:[pm][xytblr]?|(?:gap|inset)(?:-[xy])?|(?:min-|max-)?[wh]|top|bottom|left|right)-([\d.]+)(?=[\s'"`])/g,
  borderRadius: /\brounded(?:-[tblr]{1,2})?-(sm|md|lg|\d?xl)\b/g
};

// Tailwind drops a class that its theme lacks without a word.
test('every spacing and radius class is on the theme’s scale', () => {
  const files = ['app', 'src'].flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => join(folder, file))
  );
  for (const [scale, pattern] of Object.entries(SCALES)) {
    const uses = files.flatMap((file) =>
      [...readText(ROOT, file).matchAll(pattern)].map(([name, step]) => ({ file, name, step }))
    );
    assert.notEqual(uses.length, 0);
    assert.deepEqual(
      uses.filter(({ step }) => !(step in tailwind.theme[scale])),
      []
    );
  }
});
