import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { DialogContext, type DialogOptions, type ShowDialog } from '@/hooks/useDialog';
import { useTranslator } from '@/hooks/useLanguage';
import { Button } from './Button';
import { TintedIcon } from './Icon';
import { Overlay } from './Overlay';
import { Heading, Text } from './Text';

interface DialogProps {
  options: DialogOptions<unknown>;
  /** `choiceIndex` is null if the dialog was dismissed. */
  onClose: (choiceIndex: number | null) => void;
}

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [dialogProps, setDialogProps] = useState<DialogProps | null>(null);

  const showDialog: ShowDialog = useCallback(
    options =>
      new Promise(resolve => {
        Keyboard.dismiss();
        setDialogProps({
          options,
          onClose: choiceIndex => {
            setDialogProps(current => (current?.options === options ? null : current));
            resolve(choiceIndex === null ? null : options.choices[choiceIndex].value);
          },
        });
      }),
    [],
  );

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialogProps && <Dialog {...dialogProps} />}
    </DialogContext>
  );
}

function Dialog({ options, onClose }: DialogProps): ReactNode {
  const t = useTranslator();
  const { icon, color, title, message, choices, dismissLabel = t('common.cancel') } = options;
  return (
    <Overlay position="center" onClose={() => onClose(null)}>
      <View className="w-full max-w-dialog shrink rounded-sheet bg-surface">
        <ScrollView contentContainerClassName="gap-2 p-5">
          <View className="items-center pb-1 pt-1">
            <TintedIcon name={icon} color={color} size={56} />
          </View>
          <Heading variant="large" className="text-center">
            {title}
          </Heading>
          <Text color="secondary" className="pb-3 text-center">
            {message}
          </Text>
          {choices.map(({ label, isDestructive }, index) => (
            <Button
              key={label}
              label={label}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onClose(index)}
            />
          ))}
          <Button label={dismissLabel} variant="neutral" onPress={() => onClose(null)} />
        </ScrollView>
      </View>
    </Overlay>
  );
}
