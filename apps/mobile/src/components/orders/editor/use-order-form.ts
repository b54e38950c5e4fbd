import { suggestOrderValues } from '@pourpace/shared/rules/order-suggestions';
import { orderInputSchema, type Order, type OrderInput } from '@pourpace/shared/schemas/orders';
import type { Site } from '@pourpace/shared/schemas/sites';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useLatestSiteOrder, useOnlySite, type OrderOptions } from '../../../hooks/use-order-options';
import { useRecord } from '../../../hooks/use-records';
import { useCompany } from '../../../hooks/use-session';
import { useAppForm, type AppForm } from '../../form/use-app-form';

type FormValues = z.input<typeof orderInputSchema>;
export type OrderFormState = AppForm<FormValues, OrderInput>;

const EMPTY_VALUES: FormValues = {
  customer_id: '',
  site_id: '',
  plant_id: '',
  mix_id: '',
  volume: '',
  requested_at: null,
  pour_rate: '',
  purchase_order: '',
  notes: '',
};

/** Makes `value` the field's default, unless the user has changed the field. */
function useFieldSuggestion(
  { getFieldState, resetField }: OrderFormState,
  name: keyof FormValues,
  value: string | undefined,
): void {
  useEffect(() => {
    if (value !== undefined && !getFieldState(name).isDirty) resetField(name, { defaultValue: value });
  }, [getFieldState, resetField, name, value]);
}

/** The form for `order` or, without one, for a new order whose fields fill in from its customer and site. */
export function useOrderForm(order: Order | undefined, options: OrderOptions): OrderFormState {
  const { volume_unit, conflict_window_minutes } = useCompany();
  const load_size = order?.load_size ?? options.defaultLoadSize ?? undefined;
  const form = useAppForm(orderInputSchema, { ...EMPTY_VALUES, conflict_window_minutes, ...order, load_size });

  const [customerId, siteId] = useWatch({ control: form.control, name: ['customer_id', 'site_id'] });
  const onlySite = useOnlySite(siteId ? '' : customerId).data;
  const site = useRecord<Site>('/sites', siteId).data;
  const latestSiteOrder = useLatestSiteOrder(order ? '' : siteId).data;
  const suggestions = order ? null : suggestOrderValues({ ...options, volumeUnit: volume_unit, site, latestSiteOrder });
  useFieldSuggestion(form, 'site_id', onlySite?.id);
  useFieldSuggestion(form, 'plant_id', suggestions?.plant_id);
  useFieldSuggestion(form, 'mix_id', suggestions?.mix_id);
  useFieldSuggestion(form, 'pour_rate', suggestions?.pour_rate);
  useFieldSuggestion(form, 'load_size', order ? undefined : load_size);
  return form;
}
