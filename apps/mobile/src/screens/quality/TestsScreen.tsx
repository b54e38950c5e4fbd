import { specimenStateSchema, type Specimen, type SpecimenState } from '@pourpace/shared/schemas/specimens';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../components/quality/format-quality';
import { ResultSheet } from '../../components/quality/ResultSheet';
import { SpecimenRow } from '../../components/quality/SpecimenRow';
import { useAddSampleAction } from '../../components/quality/use-add-sample-action';
import { Chip, ChipBar } from '../../components/ui/Chip';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useFormatter } from '../../hooks/use-formatter';
import { useSampleOptions } from '../../hooks/use-sample-entry';
import { useDueCounts, useSpecimens } from '../../hooks/use-specimens';
import { joinDetails } from '../../i18n/formatter';

function SpecimenList({ state }: { state: SpecimenState }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDay } = useFormatter();
  const addAction = useAddSampleAction();
  const specimensQuery = useSpecimens(state);
  const [selectedSpecimen, setSelectedSpecimen] = useState<Specimen | null>(null);

  const getSectionTitle = ({ age_days, due_on, tested_at }: Specimen): string => {
    if (tested_at !== null) return formatDay(tested_at);
    return state === 'due' ? formatAge(age_days) : formatDate(due_on);
  };
  const openSpecimen = (specimen: Specimen): void => {
    if (state === 'tested') navigation.navigate('SampleDetail', { sampleId: specimen.sample_id });
    else setSelectedSpecimen(specimen);
  };
  return (
    <>
      <QueryList
        query={specimensQuery}
        getSectionTitle={getSectionTitle}
        renderItem={(specimen) => (
          <SpecimenRow
            specimen={specimen}
            subtitle={joinDetails(
              state === 'due' ? specimen.mix_code : formatAge(specimen.age_days),
              specimen.site_name,
            )}
            onPress={() => openSpecimen(specimen)}
          />
        )}
        empty={{
          icon: 'speedometer-outline',
          title: t(`quality.tests.empty.${state}.title`),
          message: t(`quality.tests.empty.${state}.message`),
          action: addAction,
        }}
      />
      {selectedSpecimen && (
        <ResultSheet
          specimen={selectedSpecimen}
          untestedSpecimens={specimensQuery.data ?? []}
          onSelect={setSelectedSpecimen}
        />
      )}
    </>
  );
}

export function TestsScreen(): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<SpecimenState>('due');
  const counts = useDueCounts().data;
  // This is the technician's first tab, so it stores what sample entry needs before the phone goes offline.
  useSampleOptions();
  const subtitle =
    counts &&
    joinDetails(
      t('quality.tests.todayCount', { count: counts.today_count }),
      counts.overdue_count > 0 && t('quality.tests.overdueCount', { count: counts.overdue_count }),
    );
  return (
    <Screen title={t(`quality.tests.titles.${state}`)} subtitle={subtitle}>
      <ChipBar>
        {specimenStateSchema.options.map((option) => (
          <Chip
            key={option}
            label={t(`quality.tests.states.${option}`)}
            selected={option === state}
            onPress={() => setState(option)}
          />
        ))}
      </ChipBar>
      <SpecimenList key={state} state={state} />
    </Screen>
  );
}
