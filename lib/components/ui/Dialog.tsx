import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { DialogWindow } from './DialogWindow';
import { Text } from './Text';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Shows progress on the confirm button. */
  isConfirming?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  isConfirming,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  if (!isVisible) return null;

  return (
    <DialogWindow onRequestClose={onCancel}>
      <View className="flex-1 items-center justify-center bg-backdrop py-16">
        <ScrollView
          role="alertdialog"
          alwaysBounceVertical={false}
          className="w-[85%] max-w-[400px] grow-0 rounded-3xl bg-surface"
          contentContainerClassName="gap-3 p-6"
        >
          <Text role="heading" variant="subheading" className="text-center">
            {title}
          </Text>
          <Text variant="small" color="muted" className="mb-2 text-center">
            {message}
          </Text>
          {children}
          <Button
            variant="destructive"
            label={confirmLabel}
            isLoading={isConfirming}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        </ScrollView>
      </View>
    </DialogWindow>
  );
}
