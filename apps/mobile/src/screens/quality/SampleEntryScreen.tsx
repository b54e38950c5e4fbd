import { sampleInputSchema } from '@pourpace/shared/schemas/samples';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { FormScreen } from '../../components/form/FormScreen';
import { useAppForm } from '../../components/form/use-app-form';
import { SampleFields } from '../../components/quality/SampleFields';
import { PendingScreen } from '../../components/records/PendingScreen';
import { Button } from '../../components/ui/Button';
import { useEnqueueSample, useSampleOptions, type SampleOptions } from '../../hooks/use-sample-entry';
import { useSamples } from '../../hooks/use-samples';
import type { RouteProps } from '../../navigation/routes';

function SampleForm({ loads, standards, onSaved }: SampleOptions & { onSaved(sampleId: string): void }): ReactNode {
  const { t } = useTranslation();
  const enqueueSample = useEnqueueSample();
  const latestSample = useSamples({ search: '' }).data?.[0];
  const defaultStandard = standards.find(({ id }) => id === latestSample?.standard_id) ?? standards[0];
  const { control, formState, setError, createSubmitHandler } = useAppForm(sampleInputSchema, {
    id: uuid.v4(),
    standard_id: defaultStandard?.id,
    specimen_count: latestSample?.specimen_count ?? 3,
    taken_at: new Date().toISOString(),
  });

  const saveSample = createSubmitHandler(async (sample) => {
    const load = loads.find(({ id }) => id === sample.load_id);
    if (!load) return setError('load_id', { message: t('form.required') });
    if (sample.taken_at > new Date().toISOString())
      return setError('taken_at', { message: t('quality.samples.timeInFuture') });
    await enqueueSample(sample, load);
    onSaved(sample.id);
  });
  return (
    <FormScreen
      control={control}
      title={t('quality.samples.add')}
      footer={<Button label={t('quality.samples.save')} loading={formState.isSubmitting} onPress={saveSample} />}
    >
      <SampleFields control={control} loads={loads} standards={standards} />
    </FormScreen>
  );
}

export function SampleEntryScreen({ navigation }: RouteProps<'SampleEntry'>): ReactNode {
  const { t } = useTranslation();
  const optionsQuery = useSampleOptions();
  if (!optionsQuery.data) return <PendingScreen title={t('quality.samples.add')} query={optionsQuery} />;
  return (
    <SampleForm
      loads={optionsQuery.data.loads}
      standards={optionsQuery.data.standards.filter((standard) => standard.active)}
      onSaved={(sampleId) => navigation.replace('SampleDetail', { sampleId })}
    />
  );
}
