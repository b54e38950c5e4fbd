import type { AssignableLoad } from '@pourpace/shared/schemas/dispatch';
import type { Load } from '@pourpace/shared/schemas/loads';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAssignLoad, useUnassignLoad } from '../../hooks/use-dispatch';
import { useFormatter } from '../../hooks/use-formatter';
import { describeError } from '../../i18n/describe-error';
import { colors } from '../../theme/theme';
import { DateTimeField } from '../form/DateTimeField';
import { FormError } from '../form/FormError';
import { SelectField } from '../form/SelectField';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/EmptyState';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { buildDriverOptions, buildTruckOptions } from './assignment-options';
import { describeAssignmentError, describeLoad, showAssignmentResult } from './load-texts';
import { useAssignmentForm, type AssignmentForm } from './use-assignment-form';

function AssignmentFields({ form }: { form: AssignmentForm }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { control, scheduledLoad, selectTruck } = form;
  const { data: availability, error, refetch } = form.availabilityQuery;
  if (!availability) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <ActivityIndicator aria-busy aria-label={t('common.loading')} color={colors.accent} style={styles.spinner} />
    );
  }
  return (
    <>
      <SelectField
        control={control}
        name="truck_id"
        icon="bus-outline"
        label={t('board.assignment.truck')}
        options={buildTruckOptions(scheduledLoad, availability, formatter)}
        emptyMessage={t('board.assignment.noTrucks')}
        onChange={selectTruck}
      />
      <SelectField
        control={control}
        name="driver_id"
        icon="person-outline"
        label={t('board.assignment.driver')}
        options={buildDriverOptions(scheduledLoad, availability, formatter)}
        emptyMessage={t('board.assignment.noDrivers')}
      />
      <DateTimeField
        control={control}
        name="scheduled_at"
        label={t('board.assignment.arrival')}
        hint={t('board.assignment.arrivalHint', {
          loadingTime: formatter.formatTime(scheduledLoad.loading_due_at),
          endTime: formatter.formatTime(scheduledLoad.window_ends_at),
        })}
      />
    </>
  );
}

interface AssignmentSheetProps {
  /** A load that has not started. Its `truck_id` and `driver_id` are the initial selection. */
  load: AssignableLoad;
  onClose(): void;
  /** Adds "Open load", which calls this after `onClose`. */
  onOpenLoad?(loadId: string): void;
}

export function AssignmentSheet({ load, onClose, onOpenLoad }: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useAssignmentForm(load);
  const assignMutation = useAssignLoad();
  const unassignMutation = useUnassignLoad();

  const closeWithResult = (savedLoad: Load): void => {
    onClose();
    showAssignmentResult(savedLoad);
  };
  const saveAssignment = form.createSubmitHandler(async (values) => {
    // An unchanged time is omitted, so that it cannot undo a move that another dispatcher has just made.
    const isTimeChanged = values.scheduled_at !== form.formState.defaultValues?.scheduled_at;
    const scheduled_at = isTimeChanged ? values.scheduled_at : undefined;
    closeWithResult(await assignMutation.mutateAsync({ ...values, scheduled_at, loadId: load.id }));
  });
  const removeAssignment = (): void =>
    unassignMutation.mutate(load.id, {
      onSuccess: closeWithResult,
      onError: (error) => form.setError('root', { message: describeError(error) }),
    });

  const openLoad = (): void => {
    onClose();
    onOpenLoad?.(load.id);
  };

  const footer = (
    <>
      {form.assignmentError ? (
        <Notice tone="danger" title={describeAssignmentError(form.assignmentError, formatter)} />
      ) : (
        <FormError control={form.control} />
      )}
      <Row>
        {load.state === 'assigned' && (
          <Button
            fill
            variant="secondary"
            label={t('board.assignment.unassign')}
            loading={unassignMutation.isPending}
            onPress={removeAssignment}
          />
        )}
        <Button
          fill
          label={t('board.assignment.assign')}
          disabled={form.assignmentError !== null || !form.availabilityQuery.data}
          loading={assignMutation.isPending}
          onPress={saveAssignment}
        />
      </Row>
    </>
  );
  return (
    <Sheet title={load.site_name} subtitle={describeLoad(load, formatter)} footer={footer} onClose={onClose}>
      <AssignmentFields form={form} />
      {onOpenLoad && <Button variant="text" label={t('board.openLoad')} onPress={openLoad} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // About the height of the fields, so that the sheet does not jump when they appear.
  spinner: { height: 268 },
});
