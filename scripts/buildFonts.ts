import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import type { Language } from '@/domain/content/types';

const OUTPUT_DIRECTORY = 'assets/fonts';
const STRINGS_DIRECTORY = 'src/i18n/strings';

const FONTS: { name: string; language: Language; source: string }[] = [
  { name: 'Inter-Regular', language: 'en', source: 'inter/400Regular/Inter_400Regular.ttf' },
  { name: 'Inter-SemiBold', language: 'en', source: 'inter/600SemiBold/Inter_600SemiBold.ttf' },
  { name: 'Inter-Bold', language: 'en', source: 'inter/700Bold/Inter_700Bold.ttf' },
  {
    name: 'NotoSansSC-Regular',
    language: 'zh-Hans',
    source: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  },
  {
    name: 'NotoSansSC-Bold',
    language: 'zh-Hans',
    source: 'noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
  },
  {
    name: 'NotoSansTC-Regular',
    language: 'zh-Hant',
    source: 'noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf',
  },
  {
    name: 'NotoSansTC-Bold',
    language: 'zh-Hant',
    source: 'noto-sans-tc/700Bold/NotoSansTC_700Bold.ttf',
  },
];

/** Returns the characters whose two-byte codes in `encoding` are from `firstCode` to `lastCode`. */
function decodeCodeRange(encoding: string, firstCode: number, lastCode: number): string {
  const decoder = new TextDecoder(encoding);
  const bytes = Buffer.alloc(2);
  let characters = '';
  for (let code = firstCode; code <= lastCode; code++) {
    bytes.writeUInt16BE(code);
    characters += decoder.decode(bytes);
  }
  return characters;
}

const LATIN_CHARACTERS =
  decodeCodeRange('utf-16be', 0x20, 0x17f) + decodeCodeRange('utf-16be', 0x2010, 0x2027);

/** Characters that readers type in notes: punctuation and the first level of GB 2312 or Big5. */
const COMMON_CHARACTERS: Record<Language, string> = {
  en: '',
  'zh-Hans': decodeCodeRange('gbk', 0xa1a1, 0xa1fe) + decodeGb2312Level1(),
  'zh-Hant': decodeCodeRange('big5', 0xa140, 0xa1fe) + decodeCodeRange('big5', 0xa440, 0xc67e),
};

function decodeGb2312Level1(): string {
  let characters = '';
  for (let rowCode = 0xb000; rowCode <= 0xd700; rowCode += 0x100) {
    characters += decodeCodeRange('gbk', rowCode + 0xa1, rowCode + 0xfe);
  }
  return characters;
}

async function buildFonts(): Promise<void> {
  const interfaceText = readdirSync(STRINGS_DIRECTORY)
    .map(fileName => readFileSync(path.join(STRINGS_DIRECTORY, fileName), 'utf8'))
    .join('');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  let totalBytes = 0;
  for (const { name, language, source } of FONTS) {
    const contentText = readFileSync(`src/content/${language}.json`, 'utf8');
    const characters = new Set(
      LATIN_CHARACTERS + COMMON_CHARACTERS[language] + interfaceText + contentText,
    );
    const sourceFont = readFileSync(require.resolve(`@expo-google-fonts/${source}`));
    // Name records 13 and 14 hold the licence, which must accompany the font.
    const font = await subsetFont(sourceFont, [...characters].join(''), {
      targetFormat: 'sfnt',
      preserveNameIds: [13, 14],
    });
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.ttf`), font);
    totalBytes += font.length;
  }
  console.log(`Fonts: ${FONTS.length} files, ${(totalBytes / 1e6).toFixed(1)} MB`);
}

buildFonts();
