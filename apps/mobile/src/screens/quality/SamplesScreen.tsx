import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SampleRow } from '../../components/quality/SampleRow';
import { useAddSampleAction } from '../../components/quality/use-add-sample-action';
import { SearchableList } from '../../components/records/SearchableList';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { matchesSearch } from '../../components/ui/SearchBar';
import { useFormatter } from '../../hooks/use-formatter';
import { useQueuedSamples } from '../../hooks/use-sample-entry';
import { useSamples } from '../../hooks/use-samples';

export function SamplesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const addAction = useAddSampleAction();
  const [search, setSearch] = useState('');
  const samplesQuery = useSamples({ search });
  const queuedSamples = useQueuedSamples().filter(({ label, site_name }) => matchesSearch(search, label, site_name));
  // A sample whose response was lost is both stored and queued.
  const storedSamples = samplesQuery.data?.filter((sample) => !queuedSamples.some(({ id }) => id === sample.id));
  const samples = queuedSamples.length > 0 ? [...queuedSamples, ...(storedSamples ?? [])] : storedSamples;

  return (
    <Screen
      title={t('menu.Samples')}
      subtitle={t('quality.samples.subtitle')}
      footer={addAction && <Button {...addAction} />}
    >
      <SearchableList
        search={search}
        onSearch={setSearch}
        searchLabel={t('quality.samples.search')}
        query={{ ...samplesQuery, data: samples }}
        getSectionTitle={(sample) => formatDay(sample.taken_at)}
        renderItem={(sample) => <SampleRow sample={sample} />}
        empty={{
          icon: 'flask-outline',
          title: t('quality.samples.emptyTitle'),
          message: t('quality.samples.emptyMessage'),
        }}
      />
    </Screen>
  );
}
