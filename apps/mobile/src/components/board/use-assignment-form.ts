import { addMinutes, getMinutesBetween } from '@pourpace/shared/rules/time';
import { findAssignmentError, rankTrucks, type AssignmentError } from '@pourpace/shared/rules/truck-choice';
import type { AssignableLoad, Availability } from '@pourpace/shared/schemas/dispatch';
import { loadAssignmentSchema, type LoadAssignment } from '@pourpace/shared/schemas/loads';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useAvailability } from '../../hooks/use-dispatch';
import { useAppForm, type AppForm } from '../form/use-app-form';

export interface AssignmentForm extends AppForm<LoadAssignment> {
  availabilityQuery: UseQueryResult<Availability>;
  /** The load at the form's arrival time. */
  scheduledLoad: AssignableLoad;
  /** Why the form's values cannot be saved. */
  assignmentError: AssignmentError | null;
  /** Sets the truck, and the driver to that truck's default driver. */
  selectTruck(truckId: string | null): void;
}

function moveLoad(load: AssignableLoad, scheduledAt: string): AssignableLoad {
  const offsetMinutes = getMinutesBetween(load.scheduled_at, scheduledAt);
  return {
    ...load,
    scheduled_at: scheduledAt,
    loading_due_at: addMinutes(load.loading_due_at, offsetMinutes),
    window_ends_at: addMinutes(load.window_ends_at, offsetMinutes),
  };
}

/** A form without a truck starts with the best free one. */
export function useAssignmentForm(load: AssignableLoad): AssignmentForm {
  const form = useAppForm(loadAssignmentSchema, {
    truck_id: load.truck_id ?? '',
    driver_id: load.driver_id ?? '',
    scheduled_at: load.scheduled_at,
  });
  const { truck_id, driver_id = null, scheduled_at = load.scheduled_at } = useWatch({ control: form.control });
  const scheduledLoad = moveLoad(load, scheduled_at);
  const availabilityQuery = useAvailability({ from: scheduled_at, to: scheduledLoad.window_ends_at });
  const availability = availabilityQuery.data;

  const selectTruck = (truckId: string | null): void => {
    const truck = availability?.trucks.find(({ id }) => id === truckId);
    form.setValue('truck_id', truck?.id ?? '');
    form.setValue('driver_id', truck?.default_driver_id ?? '');
    form.clearErrors();
  };
  const preselectTruck = useEffectEvent((currentAvailability: Availability) => {
    const [bestChoice] = rankTrucks(scheduledLoad, currentAvailability);
    if (!truck_id && bestChoice && !bestChoice.error) selectTruck(bestChoice.truck.id);
  });
  useEffect(() => {
    if (availability) preselectTruck(availability);
  }, [availability]);

  const truck = availability?.trucks.find(({ id }) => id === truck_id);
  const assignmentError =
    availability && truck ? findAssignmentError(scheduledLoad, truck, driver_id, availability.bookings) : null;
  return { ...form, availabilityQuery, scheduledLoad, assignmentError, selectTruck };
}
