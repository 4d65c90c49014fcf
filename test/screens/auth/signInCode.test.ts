import {parseCodeInput} from '../../../src/screens/auth/signInCode';

test.each([
  ['a typed digit', '48', '482', '482'],
  ['a deleted digit', '482', '48', '48'],
  ['a letter', '48', '48x', '48'],
  ['a seventh digit', '482193', '4821937', '482193'],
  ['Devanagari digits', '', '४८२१९३', '482193'],
  ['a code with a space', '', ' 482 193\n', '482193'],
  ['a sentence', '', 'Valid for 10 minutes: 482193.', '482193'],
  ['a code pasted after other digits', '77', '77482193', '482193'],
])('%s after "%s" turns "%s" into %s', (_kind, previous, text, expected) => {
  expect(parseCodeInput(text, previous)).toBe(expected);
});
