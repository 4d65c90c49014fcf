import {i18n} from '../../src/i18n';
import {translateRejectReason} from '../../src/utils';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['hi', 'Already submitted', 'पहले भेजा जा चुका है'],
  ['en', 'बिल साफ़ नहीं है', 'Bill is not clear'],
])(
  'a reader of %s gets the preset "%s" as "%s"',
  async (language, reason, expected) => {
    await i18n.changeLanguage(language);

    expect(translateRejectReason(reason)).toBe(expected);
  },
);

test("a reason in the admin's own words is unchanged", async () => {
  await i18n.changeLanguage('hi');

  expect(translateRejectReason('Already submitted on Monday')).toBe(
    'Already submitted on Monday',
  );
});
