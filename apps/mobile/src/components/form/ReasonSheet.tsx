import { reasonInputSchema } from '@pourpace/shared/schemas/common';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { FormError } from './FormError';
import { ReasonField } from './ReasonField';
import { useAppForm } from './use-app-form';

interface ReasonSheetProps {
  title: string;
  subtitle?: string;
  /** Each fills in the reason with one tap. */
  commonReasons?: readonly string[];
  confirmLabel: string;
  destructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(reason: string): Promise<unknown>;
  onClose(): void;
  /** Further controls, shown above the reasons. */
  children?: ReactNode;
}

/** Confirms an action that needs a reason. */
export function ReasonSheet({
  commonReasons = [],
  confirmLabel,
  destructive,
  onConfirm,
  children,
  ...sheetProps
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, createSubmitHandler } = useAppForm(reasonInputSchema, { reason: '' });
  const currentReason = useWatch({ control, name: 'reason' });
  const submitReason = createSubmitHandler(async ({ reason }) => {
    await onConfirm(reason);
    sheetProps.onClose();
  });
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedInput={currentReason !== '' && !commonReasons.includes(currentReason)}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={formState.isSubmitting}
            onPress={submitReason}
          />
        </>
      }
    >
      {children}
      <ReasonField control={control} name="reason" label={t('form.reason')} commonReasons={commonReasons} />
    </Sheet>
  );
}
