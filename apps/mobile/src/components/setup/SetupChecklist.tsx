import type { SetupSummary } from '@pourpace/shared/schemas/company';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetupSummary } from '../../hooks/use-setup-summary';
import { colors, sizes, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { HeroCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Touchable } from '../ui/Touchable';

interface SetupStep {
  route: 'PlantEditor' | 'TruckEditor' | 'InviteUser' | 'MixDesignEditor' | 'Customers' | 'OrderEditor';
  isDone: boolean;
}

function listSetupSteps(summary: SetupSummary): SetupStep[] {
  return [
    { route: 'PlantEditor', isDone: summary.plant_count > 0 },
    { route: 'InviteUser', isDone: summary.driver_count > 0 },
    { route: 'TruckEditor', isDone: summary.truck_count > 0 },
    { route: 'MixDesignEditor', isDone: summary.mix_count > 0 },
    { route: 'Customers', isDone: summary.site_count > 0 },
    { route: 'OrderEditor', isDone: summary.has_orders },
  ];
}

function DoneStepRow({ step }: { step: SetupStep }): ReactNode {
  const { t } = useTranslation();
  const label = t(`company.checklist.steps.${step.route}`);
  return (
    <Row accessible aria-label={t('company.checklist.stepDone', { label })} style={styles.step}>
      <Icon name="checkmark-circle" size={24} color={colors.success} />
      <AppText color={colors.secondaryText}>{label}</AppText>
    </Row>
  );
}

function OpenStepRow({ step, isNext }: { step: SetupStep; isNext: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t(`company.checklist.steps.${step.route}`);
  const iconColor = isNext ? colors.accent : colors.secondaryText;
  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate(step.route)} style={styles.step}>
      <Icon name={isNext ? 'radio-button-on' : 'radio-button-off'} size={24} color={iconColor} />
      <AppText variant="bodyStrong" color={isNext ? colors.accent : colors.text} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" color={iconColor} />
    </Touchable>
  );
}

/** The steps to a company's first order. It renders nothing once all are done, or for a user who is not an admin. */
export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const summary = useSetupSummary().data;
  const steps = summary ? listSetupSteps(summary) : [];
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return null;

  const doneCount = steps.filter((step) => step.isDone).length;
  const progress = t('company.checklist.progress', { doneCount, stepCount: steps.length });
  const segments = steps.map((_, index) => ({
    size: 1,
    color: index < doneCount ? colors.success : colors.strongBorder,
  }));
  return (
    <HeroCard style={styles.card}>
      <Row justify="space-between">
        <AppText role="heading" variant="title">
          {t('company.checklist.title')}
        </AppText>
        <Badge label={progress} color={colors.text} />
      </Row>
      <ProgressBar label={progress} segments={segments} />
      <Column>
        {steps.map((step) =>
          step.isDone ? (
            <DoneStepRow key={step.route} step={step} />
          ) : (
            <OpenStepRow key={step.route} step={step} isNext={step === nextStep} />
          ),
        )}
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  step: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
