import { mixDesignInputSchema, type MixDesign } from '@pourpace/shared/schemas/mix-designs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { MixStrengthRow } from '../../components/quality/MixStrengthRow';
import { RecordFormScreen } from '../../components/records/RecordFormScreen';
import { RecordLoader } from '../../components/records/RecordLoader';
import { Row } from '../../components/ui/Layout';
import { useMixDesign } from '../../hooks/use-mix-designs';
import { usePermission } from '../../hooks/use-session';
import type { RouteProps } from '../../navigation/routes';

const DEFAULT_DISCHARGE_LIMIT_MINUTES = 90;

const mixFormSchema = mixDesignInputSchema.omit({ active: true });

function MixDesignForm({ mix }: { mix: MixDesign | undefined }): ReactNode {
  const { t } = useTranslation();
  const readOnly = !usePermission('mixes:write');
  const form = useAppForm(mixFormSchema, mix ?? { code: '', discharge_limit_minutes: DEFAULT_DISCHARGE_LIMIT_MINUTES });
  const fieldProps = { control: form.control, readOnly };
  const millimeters = t('units.millimeters');
  return (
    <RecordFormScreen
      form={form}
      path="/mix-designs"
      record={mix}
      title={mix?.code ?? t('masterData.mixes.new')}
      subtitle={mix && t('masterData.mixes.one')}
      readOnly={readOnly}
    >
      {mix && <MixStrengthRow mixId={mix.id} mixCode={mix.code} />}
      <TextField
        {...fieldProps}
        name="code"
        label={t('masterData.mixes.code')}
        hint={t('masterData.mixes.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NumberField
        {...fieldProps}
        name="target_strength_mpa"
        label={t('masterData.mixes.strength')}
        hint={t('masterData.mixes.strengthHint')}
        unit={t('units.megapascals')}
      />
      <Row gap="md" align="flex-start">
        <NumberField {...fieldProps} fill name="slump_mm" label={t('masterData.mixes.slump')} unit={millimeters} />
        <NumberField
          {...fieldProps}
          fill
          name="max_aggregate_mm"
          label={t('masterData.mixes.aggregate')}
          unit={millimeters}
        />
      </Row>
      <NumberField
        {...fieldProps}
        name="discharge_limit_minutes"
        label={t('masterData.mixes.dischargeLimit')}
        hint={t('masterData.mixes.dischargeLimitHint')}
        unit={t('units.minutes')}
      />
    </RecordFormScreen>
  );
}

export function MixDesignEditorScreen({ route }: RouteProps<'MixDesignEditor'>): ReactNode {
  const { t } = useTranslation();
  const mixId = route.params?.mixId;
  const mixQuery = useMixDesign(mixId);
  return (
    <RecordLoader title={t('masterData.mixes.one')} id={mixId} query={mixQuery}>
      {(mix) => <MixDesignForm mix={mix} />}
    </RecordLoader>
  );
}
