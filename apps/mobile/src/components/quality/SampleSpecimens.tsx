import { isAwaitingTest } from '@pourpace/shared/rules/specimens';
import type { Sample } from '@pourpace/shared/schemas/samples';
import type { ResultCorrection, Specimen } from '@pourpace/shared/schemas/specimens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { usePermission } from '../../hooks/use-session';
import { formatNumber, joinDetails } from '../../i18n/formatter';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';
import { SectionTitle } from '../ui/SectionTitle';
import { formatAge, getRatingAppearance } from './format-quality';
import { ResultSheet } from './ResultSheet';
import { SpecimenRow } from './SpecimenRow';

function ResultDetails({ result }: { result: Specimen | ResultCorrection }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { load_kn, area_mm2, tested_at, tested_by_name } = result;
  if (load_kn === null || tested_at === null) return null;
  const measurement = t('quality.results.measurement', {
    load: formatNumber(load_kn, 1),
    area: formatNumber(area_mm2),
  });
  return (
    <AppText variant="caption" color={colors.mutedText}>
      {joinDetails(measurement, formatDay(tested_at), tested_by_name)}
    </AppText>
  );
}

function CorrectionEntry({ correction }: { correction: ResultCorrection }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  return (
    <Column>
      <AppText variant="captionStrong" color={colors.warning}>
        {t('quality.results.correctedFrom', { value: correction.strength_mpa })}
      </AppText>
      <ResultDetails result={correction} />
      <AppText variant="caption" color={colors.secondaryText}>
        {joinDetails(
          t('quality.results.correctionReasonValue', { reason: correction.reason }),
          formatDay(correction.corrected_at),
          correction.corrected_by_name,
        )}
      </AppText>
    </Column>
  );
}

function describeSpecimen(specimen: Specimen): string {
  const { age_days, strength_mpa, void_reason } = specimen;
  return joinDetails(
    formatAge(age_days),
    strength_mpa && getRatingAppearance(strength_mpa, specimen).label,
    void_reason,
  );
}

/** The sample's specimens with their correction history. A tap enters or corrects a result. */
export function SampleSpecimens({ sample }: { sample: Sample }): ReactNode {
  const { t } = useTranslation();
  const canEnterResults = usePermission('quality:write');
  const [selectedSpecimen, setSelectedSpecimen] = useState<Specimen | null>(null);
  return (
    <>
      <SectionTitle title={joinDetails(t('quality.samples.specimens'), sample.standard_code)} />
      {sample.specimens.map((specimen) => (
        <SpecimenRow
          key={specimen.id}
          specimen={specimen}
          subtitle={describeSpecimen(specimen)}
          onPress={canEnterResults && specimen.void_reason === null ? () => setSelectedSpecimen(specimen) : undefined}
        >
          <ResultDetails result={specimen} />
          {sample.corrections
            .filter((correction) => correction.specimen_id === specimen.id)
            .map((correction) => (
              <CorrectionEntry key={correction.id} correction={correction} />
            ))}
        </SpecimenRow>
      ))}
      {selectedSpecimen && (
        <ResultSheet
          specimen={selectedSpecimen}
          untestedSpecimens={sample.specimens.filter(
            (specimen) => isAwaitingTest(specimen) && specimen.age_days === selectedSpecimen.age_days,
          )}
          onSelect={setSelectedSpecimen}
        />
      )}
    </>
  );
}
