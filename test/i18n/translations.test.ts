import {i18n} from '../../src/i18n';
import {en} from '../../src/i18n/en';
import {hi} from '../../src/i18n/hi';

const VARIABLE_PATTERN = /\{\{.*?\}\}/g;
const EXAMPLE_ADDRESS_PATTERN = /\S*example\.com\S*/g;

function flattenResources(resources: object, prefix = ''): [string, string][] {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResources(value, `${prefix}${key}.`),
  );
}

function getVariables(text = '') {
  return [...new Set(text.match(VARIABLE_PATTERN))].sort().join();
}

function hasEnglishWords(text = '') {
  return /[a-z]{2}/i.test(
    text.replace(VARIABLE_PATTERN, '').replace(EXAMPLE_ADDRESS_PATTERN, ''),
  );
}

const english = new Map(flattenResources(en));
const hindi = new Map(flattenResources(hi));
const keys = [...english.keys()];

test('Hindi has exactly the English keys', () => {
  expect([...hindi.keys()].sort()).toEqual([...keys].sort());
});

test('every text with English words has a Devanagari translation', () => {
  const untranslatedKeys = keys.filter(
    key =>
      hasEnglishWords(english.get(key)) &&
      !/\p{Script=Devanagari}/u.test(hindi.get(key) ?? ''),
  );

  expect(untranslatedKeys).toEqual([]);
});

test('each translation interpolates the same variables as its English text', () => {
  const mismatchedKeys = keys.filter(
    key => getVariables(english.get(key)) !== getVariables(hindi.get(key)),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('every singular form has a plural form', () => {
  const incompleteKeys = keys.filter(
    key => key.endsWith('_one') && !english.has(key.replace(/_one$/, '_other')),
  );

  expect(incompleteKeys).toEqual([]);
});

test.each(['A & B <Traders>', '$t(appName)', '{{name}}', "$& $' $1"])(
  'interpolation leaves the user text %s unchanged',
  name => {
    expect(i18n.t('header.switchBusiness', {name})).toBe(
      `${name}, switch business`,
    );
  },
);

test('Hindi plural rules are available on an engine without Intl.PluralRules', () => {
  const {PluralRules} = Intl;
  Reflect.deleteProperty(Intl, 'PluralRules');

  jest.isolateModules(() => require('../../src/i18n'));
  const category = new Intl.PluralRules('hi').select(0);
  Object.assign(Intl, {PluralRules});

  expect(category).toBe('one');
});
