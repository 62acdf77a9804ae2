import { describe, expect, it } from 'vitest';
import { resources } from '.';

function flattenKeys(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenKeys(value, `${prefix}${key}.`),
  );
}

/** The placeholders of each key. A singular form may spell out its count. */
function getPlaceholders(language) {
  return Object.fromEntries(
    flattenKeys(resources[language]).map(([key, text]) => {
      const names = new Set([...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]));
      if (key.endsWith('_one')) names.delete('count');
      return [key, [...names].sort()];
    }),
  );
}

describe('translations', () => {
  it.each(['zh', 'ms'])('%s has the keys and placeholders of English', (language) => {
    expect(getPlaceholders(language)).toEqual(getPlaceholders('en'));
  });

  it.each(['en', 'zh', 'ms'])('%s has no empty text or broken placeholder', (language) => {
    const brokenEntries = flattenKeys(resources[language]).filter(
      ([, text]) => text === '' || /[{}]/.test(text.replace(/{{[^{}]+}}/g, '')),
    );
    expect(brokenEntries).toEqual([]);
  });

  it('has both forms of every plural', () => {
    const keys = flattenKeys(resources.en).map(([key]) => key);
    const incompleteKeys = keys.filter(
      (key) => key.endsWith('_one') && !keys.includes(key.replace(/_one$/, '_other')),
    );
    expect(incompleteKeys).toEqual([]);
  });
});
