import { planSpecimens } from '@pourpace/shared/rules/specimens';
import { sampleInputSchema, type SampleInput, type SamplingLoad } from '@pourpace/shared/schemas/samples';
import type { TestStandard } from '@pourpace/shared/schemas/test-standards';
import { t } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useFormatter } from '../../hooks/use-formatter';
import type { SampleOptions } from '../../hooks/use-sample-entry';
import { joinDetails, type Formatter } from '../../i18n/formatter';
import { DateTimeField } from '../form/DateTimeField';
import { NumberField } from '../form/NumberField';
import { SelectField } from '../form/SelectField';
import { getLoadAppearance } from '../loads/LoadBadge';
import { Row } from '../ui/Layout';
import type { Option } from '../ui/OptionSheet';
import { formatAge } from './format-quality';
import { MouldLabels } from './MouldLabels';

const specimenPlanSchema = sampleInputSchema.pick({ id: true, taken_at: true, specimen_count: true });

function buildLoadOption(load: SamplingLoad, { formatDateTime }: Formatter): Option {
  const { label, icon, color } = getLoadAppearance(load);
  return {
    id: load.id,
    label: joinDetails(load.ticket_no, load.site_name),
    description: joinDetails(load.truck_plate, label, formatDateTime(load.scheduled_at)),
    icon,
    iconColor: color,
  };
}

function buildStandardOption({ id, code, specimen, ages_days }: TestStandard): Option {
  return { id, label: code, description: joinDetails(...ages_days.map(formatAge), t(`quality.shapes.${specimen}`)) };
}

interface SampleFieldsProps extends SampleOptions {
  control: Control<z.input<typeof sampleInputSchema>, unknown, SampleInput>;
}

export function SampleFields({ control, loads, standards }: SampleFieldsProps): ReactNode {
  const formatter = useFormatter();
  const loadOptions = useMemo(() => loads.map((load) => buildLoadOption(load, formatter)), [loads, formatter]);
  const values = useWatch({ control });
  const load = loads.find(({ id }) => id === values.load_id);
  const standard = standards.find(({ id }) => id === values.standard_id);
  const plan = specimenPlanSchema.safeParse(values).data;
  return (
    <>
      <SelectField
        control={control}
        name="load_id"
        icon="receipt-outline"
        label={t('quality.samples.load')}
        placeholder={t('quality.samples.chooseLoad')}
        emptyMessage={t('quality.samples.noLoads')}
        options={loadOptions}
      />
      <NumberField
        control={control}
        name="slump_mm"
        label={t('quality.samples.slump')}
        unit={t('units.millimeters')}
        hint={load && t('quality.samples.targetSlump', { mix: load.mix_code, value: load.target_slump_mm })}
      />
      <Row align="flex-start">
        <NumberField fill control={control} name="air_pct" label={t('quality.samples.air')} unit={t('units.percent')} />
        <NumberField
          fill
          signed
          control={control}
          name="temp_c"
          label={t('quality.samples.temperature')}
          unit={t('units.celsius')}
        />
      </Row>
      <Row align="flex-start">
        <SelectField
          fill
          control={control}
          name="standard_id"
          label={t('quality.samples.standard')}
          emptyMessage={t('quality.samples.noStandards')}
          options={standards.map(buildStandardOption)}
        />
        <NumberField fill control={control} name="specimen_count" label={t('quality.samples.specimens')} />
      </Row>
      <DateTimeField control={control} name="taken_at" label={t('quality.samples.takenAt')} />
      {load && standard && plan && (
        <MouldLabels
          specimens={planSpecimens({ ...plan, ticket_no: load.ticket_no }, standard.ages_days, formatter.timezone)}
        />
      )}
    </>
  );
}
