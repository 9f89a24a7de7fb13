import { fr } from './fr';
import { i18n } from './i18n';

function collectStrings(value) {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(collectStrings);
}

it.each([
  ['a straight apostrophe or quote', /['"]/],
  ['one of : ? ! % » without a no-break space before it', /[^\u00a0][:?!%»]/],
  ['a song name beside another placeholder', /\{\{name\}\}.*\{\{|\}\}.*\{\{name\}\}/s],
])('has no string with %s', (_title, pattern) => {
  expect(collectStrings(fr).filter((text) => pattern.test(text))).toEqual([]);
});

it.each(['<b>{{x}}</b>', '{{name}}', '$t(common.cancel)', '$& $1 $$', 'Été à Noël 🥁'])(
  'interpolates the song name %s as typed',
  (name) => {
    expect(i18n.t('stage.upNext', { name })).toBe(`Ensuite\u00a0: ${name}`);
  },
);
