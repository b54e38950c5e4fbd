import { correctionInputSchema, resultInputSchema, type Specimen } from '@pourpace/shared/schemas/specimens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../../hooks/use-session';
import { useSaveResult, useVoidSpecimen } from '../../hooks/use-specimens';
import { joinDetails } from '../../i18n/formatter';
import { FormError } from '../form/FormError';
import { ReasonSheet } from '../form/ReasonSheet';
import { useAppForm } from '../form/use-app-form';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { showSuccess } from '../ui/Toast';
import { confirmResult } from './confirm-result';
import { formatAge, formatStrength } from './format-quality';
import { ResultFields, type ResultValues } from './ResultFields';

function getInitialValues({ load_kn, area_mm2, tested_at }: Specimen): ResultValues {
  return { load_kn: load_kn ?? '', area_mm2, tested_at: tested_at ?? undefined };
}

function VoidSpecimenButton({ specimen, onVoided }: { specimen: Specimen; onVoided(): void }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const voidSpecimen = useVoidSpecimen(specimen.id);
  return (
    <>
      <Button variant="text" label={t('quality.results.voidAction')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          destructive
          title={t('quality.results.voidTitle')}
          subtitle={t('quality.results.voidMessage', { label: specimen.label })}
          commonReasons={t('quality.results.voidReasons', { returnObjects: true })}
          confirmLabel={t('quality.results.voidConfirm')}
          onConfirm={(reason) => voidSpecimen.mutateAsync(reason).then(onVoided)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface ResultSheetProps {
  specimen: Specimen;
  /** "Save and next" selects the one after `specimen`. */
  untestedSpecimens: Specimen[];
  /** Null closes the sheet. */
  onSelect(specimen: Specimen | null): void;
}

/** Enters the result of an untested specimen, or corrects that of a tested one. */
export function ResultSheet({ specimen, untestedSpecimens, onSelect }: ResultSheetProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useCompany();
  const saveResult = useSaveResult(specimen.id);
  const [savedMessage, setSavedMessage] = useState<string | null>(null);
  const isCorrection = specimen.tested_at !== null;
  const { control, formState, reset, createSubmitHandler } = useAppForm(
    isCorrection ? correctionInputSchema : resultInputSchema,
    getInitialValues(specimen),
  );

  const index = untestedSpecimens.findIndex(({ id }) => id === specimen.id);
  const nextSpecimen = index === -1 ? undefined : untestedSpecimens[index + 1];
  const resultLabel = t(nextSpecimen ? 'quality.results.saveAndNext' : 'quality.results.save');

  const submitResult = createSubmitHandler(async (result) => {
    if (!(await confirmResult(specimen, result, timezone))) return;
    const { label, strength_mpa } = await saveResult.mutateAsync(result);
    const message = t('quality.results.saved', { label, strength: formatStrength(strength_mpa) });
    if (nextSpecimen) {
      setSavedMessage(message);
      reset(getInitialValues(nextSpecimen));
    } else {
      showSuccess(message);
    }
    onSelect(nextSpecimen ?? null);
  });

  return (
    <Sheet
      title={specimen.label}
      subtitle={joinDetails(
        formatAge(specimen.age_days),
        specimen.standard_code,
        t('quality.results.targetDetail', { value: specimen.target_strength_mpa }),
      )}
      hasUnsavedInput={Object.keys(formState.dirtyFields).length > 0}
      onClose={() => onSelect(null)}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={isCorrection ? t('quality.results.saveCorrection') : resultLabel}
            loading={saveResult.isPending}
            onPress={submitResult}
          />
        </>
      }
    >
      <ResultFields key={specimen.id} control={control} specimen={specimen} />
      {savedMessage !== null && <Notice tone="success" title={savedMessage} />}
      {!isCorrection && <VoidSpecimenButton specimen={specimen} onVoided={() => onSelect(null)} />}
    </Sheet>
  );
}
