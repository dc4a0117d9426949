import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReminderNotice } from '@/components/actions/ReminderNotice';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Footer } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FieldError, TextField } from '@/components/common/TextField';
import { EntryRow } from '@/components/content/EntryRow';
import { createActionFormSchema } from '@/domain/actions/formSchema';
import { getEntry } from '@/domain/content/library';
import { countCodePoints, MAX_NOTE_LENGTH } from '@/domain/records/textLimits';
import { ACTION_STATUSES, type ActionEntry } from '@/domain/records/types';
import { showErrorToast } from '@/hooks/showToast';
import { useActionCommands } from '@/hooks/useActionCommands';
import { useServices } from '@/hooks/useAppContext';
import { useLibrary, useTranslator } from '@/hooks/useLanguage';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { ReminderField } from './ReminderField';

/** Keeps the caret above the note's counter and the footer while the keyboard is open. */
const CARET_OFFSET = 130;

interface ActionFormProps {
  entry: ActionEntry;
  isSaved: boolean;
  onSaved: () => void;
}

export function ActionForm({ entry, isSaved, onSaved }: ActionFormProps): ReactNode {
  const t = useTranslator();
  const library = useLibrary();
  const insets = useSafeAreaInsets();
  const { clock } = useServices();
  const { saveAction } = useActionCommands();
  const { control, handleSubmit, watch, formState } = useForm({
    // On a tablet, the list beside the form can change the entry's status.
    values: { status: entry.status, note: entry.note, reminderAt: entry.reminderAt },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    mode: 'onChange',
    resolver: yupResolver(createActionFormSchema(entry.reminderAt, clock.getCurrentTime)),
  });
  useDiscardGuard(formState.isDirty && !isSaved);

  const reminderError = t('reminders.inPast');
  const noteError = t('actions.noteTooLong', { limit: MAX_NOTE_LENGTH });
  const submitForm = handleSubmit(
    async fields => {
      if (await saveAction(entry, fields)) {
        onSaved();
      }
    },
    // The invalid field can be scrolled out of view.
    errors => showErrorToast(errors.note ? noteError : reminderError),
  );

  return (
    <>
      <KeyboardAwareScrollView bottomOffset={CARET_OFFSET} keyboardShouldPersistTaps="handled">
        <View className="w-full max-w-reading gap-4 self-center px-4 pb-24 pt-1">
          <Card>
            <EntryRow
              entry={getEntry(library, entry.contentId)}
              subtitle={t('actions.readAdvice')}
            />
          </Card>
          <Controller
            control={control}
            name="status"
            render={({ field }) => (
              <Section title={t('actions.status')}>
                <SegmentedControl
                  values={ACTION_STATUSES}
                  selectedValue={field.value}
                  getLabel={status => t(`actions.${status}`)}
                  onSelect={field.onChange}
                />
              </Section>
            )}
          />
          <Controller
            control={control}
            name="reminderAt"
            render={({ field, fieldState }) => (
              <Section title={t('reminders.title')}>
                <ReminderField
                  reminderAt={field.value}
                  isDone={watch('status') === 'done'}
                  onChange={field.onChange}
                />
                {fieldState.invalid && <FieldError message={reminderError} />}
                {field.value && <ReminderNotice itemIds={[entry.contentId]} />}
              </Section>
            )}
          />
          <Controller
            control={control}
            name="note"
            render={({ field, fieldState }) => (
              <TextField
                multiline
                editable={!formState.isSubmitting}
                label={t('actions.note')}
                placeholder={t('actions.notePlaceholder')}
                value={field.value}
                counter={`${countCodePoints(field.value)} / ${MAX_NOTE_LENGTH}`}
                error={fieldState.invalid ? noteError : undefined}
                onChangeText={field.onChange}
              />
            )}
          />
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer>
          <Button
            label={t('common.save')}
            isBusy={formState.isSubmitting}
            className="flex-1"
            onPress={submitForm}
          />
        </Footer>
      </KeyboardStickyView>
    </>
  );
}
