import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Sheet} from './Sheet';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends ConfirmOptions {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
  isLoading?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isOpen,
  onConfirm,
  onClose,
  isLoading,
  children,
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} hasCloseButton={false}>
      {message ? (
        <AppText variant="reading" tone="secondary" className="-mt-2 mb-2">
          {message}
        </AppText>
      ) : null}
      {children}
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
