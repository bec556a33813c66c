import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { InlineError } from './InlineError';
import { Sheet } from './Sheet';
import { Text } from './Text';

type ConfirmSheetProps = {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onClose(): void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string | null;
  children?: ReactNode;
};

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <InlineError message={props.error} />
      <Button
        label={props.confirmLabel}
        variant={props.isDestructive ? 'danger' : 'primary'}
        isLoading={props.isLoading}
        isDisabled={props.isConfirmDisabled}
        onPress={props.onConfirm}
      />
      <Button
        label={props.cancelLabel ?? t('actions.cancel')}
        variant="secondary"
        onPress={props.onClose}
      />
    </>
  );

  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onClose} footer={footer}>
      {props.message ? <Text color="textSecondary">{props.message}</Text> : null}
      {props.children}
    </Sheet>
  );
}
