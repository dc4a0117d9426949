import type { Library } from '@/domain/content/library';
import { formatDateKey } from '@/domain/dailyPick';
import type { PersonalRecords } from '@/domain/records/types';
import {
  createDailyPickEntries,
  createNextStepEntry,
  createRecentViewEntry,
  type WidgetSnapshot,
} from '@/domain/widgetSnapshot';
import { formatDate } from '@/i18n/dates';
import { getTranslator } from '@/i18n/translator';
import type { WidgetSnapshotWriter } from '@/services/types';

interface WidgetSync {
  /** Writes the snapshot if it differs from the last one written. Never rejects. */
  syncWidgets(records: PersonalRecords, library: Library, now: Date): Promise<void>;
  clearWidgets(): Promise<void>;
}

/** The snapshot's fields that depend only on the language and the date. */
type DailyFields = Pick<WidgetSnapshot, 'labels' | 'dailyPicks'>;

export function createWidgetSync(writer: WidgetSnapshotWriter): WidgetSync {
  let dailyCache: { key: string; fields: DailyFields } | undefined;
  let writtenSignature: string | undefined;

  return {
    async syncWidgets(records, library, now) {
      const { language } = library;
      const t = getTranslator(language);
      const dailyKey = `${language} ${formatDateKey(now)}`;
      const nextStep = createNextStepEntry(
        records,
        library,
        t('reminders.neutralTitle'),
        reminderAt => formatDate(reminderAt, 'dayAndTime', language),
      );
      const recentView = createRecentViewEntry(records, library, t('widgets.neutralRecentView'));
      const signature = JSON.stringify([dailyKey, nextStep, recentView]);
      if (signature === writtenSignature) {
        return;
      }
      if (dailyCache?.key !== dailyKey) {
        dailyCache = { key: dailyKey, fields: createDailyFields(library, now) };
      }
      const snapshot: WidgetSnapshot = { ...dailyCache.fields, nextStep, recentView };
      try {
        await writer.writeSnapshot(JSON.stringify(snapshot));
        writtenSignature = signature;
      } catch {
        // The next sync writes again.
        writtenSignature = undefined;
      }
    },

    clearWidgets() {
      writtenSignature = undefined;
      return writer.clearSnapshot();
    },
  };
}

function createDailyFields(library: Library, now: Date): DailyFields {
  const t = getTranslator(library.language);
  return {
    labels: {
      dailyPickTitle: t('widgets.dailyPickTitle'),
      dailyPickEmpty: t('widgets.dailyPickEmpty'),
      nextStepTitle: t('widgets.nextStepTitle'),
      nextStepEmpty: t('widgets.nextStepEmpty'),
      recentViewTitle: t('widgets.recentViewTitle'),
      recentViewEmpty: t('widgets.recentViewEmpty'),
    },
    dailyPicks: createDailyPickEntries(library, now),
  };
}
