import type { Sample } from '@pourpace/shared/schemas/samples';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderCertificates } from '../../components/certificates/OrderCertificates';
import { MixStrengthRow } from '../../components/quality/MixStrengthRow';
import { MouldLabels } from '../../components/quality/MouldLabels';
import { SampleCard } from '../../components/quality/SampleCard';
import { SampleSpecimens } from '../../components/quality/SampleSpecimens';
import { Notice } from '../../components/ui/Notice';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useQueuedSamples } from '../../hooks/use-sample-entry';
import { useSample } from '../../hooks/use-samples';
import type { RouteProps } from '../../navigation/routes';

function SampleDetails({ sample }: { sample: Sample }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SampleCard sample={sample} />
      {sample.load_rejected && (
        <Notice
          tone="danger"
          title={t('quality.samples.loadRejected')}
          message={t('quality.samples.loadRejectedHint')}
        />
      )}
      <SampleSpecimens sample={sample} />
      <OrderCertificates orderId={sample.order_id} />
      <SectionTitle title={t('quality.samples.mix')} />
      <MixStrengthRow mixId={sample.mix_id} mixCode={sample.mix_code} />
    </>
  );
}

export function SampleDetailScreen({ route }: RouteProps<'SampleDetail'>): ReactNode {
  const { t } = useTranslation();
  const { sampleId } = route.params;
  const sampleQuery = useSample(sampleId);
  const queuedSample = useQueuedSamples().find(({ id }) => id === sampleId);
  return (
    <Screen title={t('quality.samples.title')}>
      {queuedSample ? (
        <ScrollBody>
          <SampleCard sample={queuedSample} />
          <MouldLabels specimens={queuedSample.planned_specimens} />
        </ScrollBody>
      ) : (
        <QueryContent query={sampleQuery}>
          {(sample) => (
            <ScrollBody onRefresh={sampleQuery.refetch}>
              <SampleDetails sample={sample} />
            </ScrollBody>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
