import type { Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import { loadContent } from '@/content/loadContent';
import { serializeBackup } from '@/domain/backup/exportFile';
import { getTitleById } from '@/domain/content/library';
import type { Language } from '@/domain/content/types';
import { getTranslator, type Translator } from '@/i18n/translator';
import { createSampleRecords } from '../../dev/sampleRecords';

/** Operates the preview in any language. */
export interface Driver {
  page: Page;
  t: Translator;
  sampleBackupText: string;
  /** Presses the control whose name starts with the string of `key`, up to its first placeholder. */
  pressControl(key: ParseKeys): Promise<void>;
  /** Presses the row of a chapter or an entry. */
  pressEntry(id: string): Promise<void>;
  importFile(text: string): Promise<void>;
}

export function createDriver(page: Page, language: Language): Driver {
  const t = getTranslator(language);
  const library = loadContent(language);

  function pressByPrefix(prefix: string): Promise<void> {
    const name = new RegExp(`^${prefix.replace(/[^\p{L}\p{N} ]/gu, '.')}`);
    return page
      .getByRole('button', { name })
      .or(page.getByRole('tab', { name }))
      .or(page.getByRole('radio', { name }))
      .last()
      .click();
  }
  const pressControl = (key: ParseKeys) => pressByPrefix(t(key).split('{{')[0]);

  return {
    page,
    t,
    sampleBackupText: serializeBackup(createSampleRecords(new Date(), language), new Date()),
    pressControl,
    pressEntry: id =>
      pressByPrefix(library.chaptersById.get(id)?.title ?? getTitleById(library, id)),
    async importFile(text) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressControl('backup.import'),
      ]);
      await chooser.setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      });
    },
  };
}
