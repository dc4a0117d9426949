import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { groupNameSchema } from '@/domain/records/schemas';
import { MAX_GROUP_NAME_LENGTH } from '@/domain/records/textLimits';
import type { RecordsUpdate } from '@/domain/records/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useLanguage';
import { useFavoriteGroups } from '@/hooks/useRecords';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

interface GroupNameFormProps {
  currentName?: string;
  submitLabel: string;
  createUpdate: (name: string) => RecordsUpdate;
  onSaved: (name: string) => void;
}

export function GroupNameForm({
  currentName = '',
  submitLabel,
  createUpdate,
  onSaved,
}: GroupNameFormProps): ReactNode {
  const t = useTranslator();
  const { updateRecords } = useAppStore();
  const otherNames = useFavoriteGroups()
    .map(group => group.name)
    .filter(name => name !== currentName);
  const schema = object({
    name: string()
      .trim()
      .required(t('favorites.nameRequired'))
      .notOneOf(otherNames, t('favorites.nameTaken'))
      .test('maxLength', t('favorites.nameTooLong', { limit: MAX_GROUP_NAME_LENGTH }), name =>
        groupNameSchema.isValidSync(name),
      ),
  });
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name: currentName },
    resolver: yupResolver(schema),
  });
  const { field, fieldState } = useController({ control, name: 'name' });

  const submitForm = handleSubmit(async ({ name }) => {
    if (await updateRecords(createUpdate(name))) {
      onSaved(name);
    } else {
      setError('name', { message: t('common.saveFailed') });
    }
  });

  return (
    <>
      <TextField
        label={t('favorites.groupName')}
        autoFocus={currentName === ''}
        defaultValue={currentName}
        error={fieldState.error?.message}
        returnKeyType="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} isBusy={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
