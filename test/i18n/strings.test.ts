import * as sections from '@/i18n/strings';

const STRINGS = Object.entries(sections).flatMap(([name, section]) =>
  Object.keys(section.en).map(key => ({
    key: `${name}.${key}`,
    en: section.en[key],
    'zh-Hans': section['zh-Hans'][key],
    'zh-Hant': section['zh-Hant'][key],
  })),
);

// English singular forms can spell out the count.
const getPlaceholders = text => (text.match(/{{(?!count}})\w+}}/g) ?? []).sort().join();

test.each(['zh-Hans', 'zh-Hant'])(
  'every %s string has the placeholders of the English one',
  language => {
    expect(
      STRINGS.filter(string => getPlaceholders(string[language]) !== getPlaceholders(string.en)),
    ).toEqual([]);
  },
);
