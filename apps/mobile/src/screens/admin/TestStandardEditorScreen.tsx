import {
  MAX_TEST_AGE_COUNT,
  MAX_TEST_AGE_DAYS,
  specimenShapeSchema,
  testStandardInputSchema,
  type TestStandard,
} from '@pourpace/shared/schemas/test-standards';
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '../../components/form/ChoiceField';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { RecordFormScreen } from '../../components/records/RecordFormScreen';
import { RecordLoader } from '../../components/records/RecordLoader';
import { usePermission } from '../../hooks/use-session';
import { useTestStandard } from '../../hooks/use-test-standards';
import type { RouteProps } from '../../navigation/routes';

const NEW_STANDARD_VALUES = { code: '', specimen: 'cylinder', ages_days: '7, 28', acceptance_pct: 85 } as const;

/** The ages as one text, such as "7, 28". */
const agesTextSchema = z.string().transform((text, context) => {
  const ages = testStandardInputSchema.shape.ages_days.safeParse(text.match(/[^\s,;/]+/g)?.map(Number));
  if (ages.success) return ages.data;
  context.addIssue(
    i18next.t('masterData.standards.agesInvalid', { maxCount: MAX_TEST_AGE_COUNT, maxDays: MAX_TEST_AGE_DAYS }),
  );
  return z.NEVER;
});

const standardFormSchema = testStandardInputSchema.omit({ active: true }).extend({ ages_days: agesTextSchema });

function TestStandardForm({ standard }: { standard: TestStandard | undefined }): ReactNode {
  const { t } = useTranslation();
  const readOnly = !usePermission('settings:write');
  const form = useAppForm(
    standardFormSchema,
    standard ? { ...standard, ages_days: standard.ages_days.join(', ') } : NEW_STANDARD_VALUES,
  );
  const fieldProps = { control: form.control, readOnly };
  return (
    <RecordFormScreen
      form={form}
      path="/test-standards"
      record={standard}
      title={standard?.code ?? t('masterData.standards.new')}
      subtitle={standard && t('masterData.standards.one')}
      readOnly={readOnly}
    >
      <TextField
        {...fieldProps}
        name="code"
        label={t('masterData.standards.code')}
        hint={t('masterData.standards.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField
        {...fieldProps}
        name="specimen"
        label={t('masterData.standards.specimen')}
        options={specimenShapeSchema.options.map((id) => ({ id, label: t(`masterData.standards.specimens.${id}`) }))}
      />
      <TextField
        {...fieldProps}
        name="ages_days"
        label={t('masterData.standards.ages')}
        hint={t('masterData.standards.agesHint')}
        unit={t('units.days')}
        keyboardType="numbers-and-punctuation"
      />
      <NumberField
        {...fieldProps}
        name="acceptance_pct"
        label={t('masterData.standards.acceptance')}
        hint={t('masterData.standards.acceptanceHint')}
        unit={t('masterData.standards.percentOfTarget')}
      />
    </RecordFormScreen>
  );
}

export function TestStandardEditorScreen({ route }: RouteProps<'TestStandardEditor'>): ReactNode {
  const { t } = useTranslation();
  const standardId = route.params?.standardId;
  const standardQuery = useTestStandard(standardId);
  return (
    <RecordLoader title={t('masterData.standards.one')} id={standardId} query={standardQuery}>
      {(standard) => <TestStandardForm standard={standard} />}
    </RecordLoader>
  );
}
