import { calculateStrength } from '@pourpace/shared/rules/strength';
import {
  measurementSchema,
  type ResultInput,
  type resultInputSchema,
  type Specimen,
} from '@pourpace/shared/schemas/specimens';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useFormatter } from '../../hooks/use-formatter';
import { DateTimeField } from '../form/DateTimeField';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { Badge } from '../ui/Badge';
import { HeroCard } from '../ui/Card';
import { Row } from '../ui/Layout';
import { getRatingAppearance } from './format-quality';
import { StrengthFigure } from './StrengthFigure';

export type ResultValues = z.input<typeof resultInputSchema>;

interface ResultFieldsProps {
  control: Control<ResultValues, unknown, ResultInput>;
  specimen: Specimen;
}

function LiveStrength({ control, specimen }: ResultFieldsProps): ReactNode {
  const { t } = useTranslation();
  const measurement = measurementSchema.safeParse(useWatch({ control })).data;
  const strength = measurement ? calculateStrength(measurement) : null;
  return (
    <HeroCard>
      <StrengthFigure
        label={t('quality.results.strength')}
        strengthMpa={strength}
        badge={strength !== null && <Badge {...getRatingAppearance(strength, specimen)} />}
      />
    </HeroCard>
  );
}

export function ResultFields({ control, specimen }: ResultFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatter();
  const isCorrection = specimen.tested_at !== null;
  // An overdue specimen may have been tested on time, with its result entered late.
  const hasTestTime = isCorrection || specimen.due_on < getToday();
  return (
    <>
      <Row align="flex-start">
        <NumberField
          fill
          autoFocus
          control={control}
          name="load_kn"
          label={t('quality.results.breakLoad')}
          unit={t('units.kilonewtons')}
        />
        <NumberField
          fill
          control={control}
          name="area_mm2"
          label={t('quality.results.area')}
          unit={t('units.squareMillimeters')}
          separatorMeaning="thousands"
        />
      </Row>
      <LiveStrength control={control} specimen={specimen} />
      {isCorrection && <TextField control={control} name="reason" label={t('quality.results.correctionReason')} />}
      {hasTestTime && (
        <DateTimeField
          control={control}
          name="tested_at"
          label={t(isCorrection ? 'quality.results.testedAt' : 'quality.results.testedEarlier')}
        />
      )}
    </>
  );
}
