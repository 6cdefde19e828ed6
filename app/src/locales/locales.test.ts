import { bn } from './bn';
import { en } from './en';

function strings(tree, path = '') {
  if (typeof tree === 'string') return [[path, tree]];
  return Object.entries(tree).flatMap(([key, branch]) => strings(branch, `${path}.${key}`));
}

const blanks = (text) => [...text.matchAll(/{{(\w+)}}/g)].map(([, name]) => name);

test('Bangla fills every blank that the English has', () => {
  const bangla = new Map(strings(bn));
  const lacking = strings(en).filter(([path, text]) =>
    blanks(text).some((name) => !blanks(bangla.get(path)).includes(name)),
  );
  expect(lacking).toEqual([]);
});
