import { isOrderFieldFixed } from '@pourpace/shared/rules/order-changes';
import { addMinutes, getDayEnd } from '@pourpace/shared/rules/time';
import type { OrderField, OrderState } from '@pourpace/shared/schemas/orders';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import type { OrderOptions } from '../../../hooks/use-order-options';
import { CustomerField } from '../../customers/CustomerField';
import { SiteField } from '../../customers/SiteField';
import { DateTimeField } from '../../form/DateTimeField';
import { NumberField } from '../../form/NumberField';
import { SelectField } from '../../form/SelectField';
import { TextField } from '../../form/TextField';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { SectionTitle } from '../../ui/SectionTitle';
import { SplitPreview } from '../SplitPreview';
import type { OrderFormState } from './use-order-form';

/** The date picker opens on tomorrow at 08:00. */
const USUAL_START_MINUTES = 8 * 60;
const CLOCK_INTERVAL_MS = 60_000;

interface FieldsProps {
  form: OrderFormState;
  state: OrderState;
}

function bindField(
  { control }: OrderFormState,
  name: OrderField,
): Pick<OrderFormState, 'control'> & { name: OrderField; label: string } {
  return { control, name, label: t(`orders.fields.${name}`) };
}

export function DeliveryFields({ form, state }: FieldsProps): ReactNode {
  const { timezone, getToday } = useFormatter();
  const now = useNow(CLOCK_INTERVAL_MS);
  const [customerId, requestedAt] = useWatch({ control: form.control, name: ['customer_id', 'requested_at'] });
  return (
    <>
      <CustomerField
        {...bindField(form, 'customer_id')}
        readOnly={isOrderFieldFixed(state, 'customer_id')}
        onChange={() => form.resetField('site_id', { defaultValue: '' })}
      />
      <SiteField
        {...bindField(form, 'site_id')}
        customerId={customerId}
        readOnly={isOrderFieldFixed(state, 'site_id')}
      />
      <DateTimeField
        {...bindField(form, 'requested_at')}
        initialValue={addMinutes(getDayEnd(getToday(), timezone), USUAL_START_MINUTES)}
        readOnly={isOrderFieldFixed(state, 'requested_at')}
      />
      {state === 'draft' && requestedAt !== null && requestedAt <= now && (
        <Notice tone="warning" title={t('orders.editor.timePassed')} />
      )}
    </>
  );
}

export function ConcreteFields({ form, state, mixes }: FieldsProps & Pick<OrderOptions, 'mixes'>): ReactNode {
  const { volumeUnit } = useFormatter();
  const { mix_id, volume, load_size, pour_rate } = useWatch({ control: form.control });
  const mixOptions = mixes
    .filter((mix) => mix.active || mix.id === mix_id)
    .map((mix) => ({
      id: mix.id,
      label: mix.code,
      description: t('orders.editor.mixSummary', { strength: Number(mix.target_strength_mpa), slump: mix.slump_mm }),
    }));
  return (
    <>
      <SelectField
        {...bindField(form, 'mix_id')}
        icon="layers-outline"
        options={mixOptions}
        readOnly={isOrderFieldFixed(state, 'mix_id')}
      />
      <Row gap="md" align="flex-start">
        <NumberField fill {...bindField(form, 'volume')} unit={volumeUnit} />
        <NumberField fill {...bindField(form, 'pour_rate')} unit={t('orders.perHour', { amount: volumeUnit })} />
      </Row>
      {state === 'draft' || state === 'confirmed' ? (
        <SplitPreview values={{ volume, load_size, pour_rate }} />
      ) : (
        <Notice tone="info" title={t(`orderStates.${state}`)} message={t(`orders.editor.stateHints.${state}`)} />
      )}
    </>
  );
}

export function DispatchFields({ form, plants }: Pick<FieldsProps, 'form'> & Pick<OrderOptions, 'plants'>): ReactNode {
  const { volumeUnit } = useFormatter();
  const plantId = useWatch({ control: form.control, name: 'plant_id' });
  const plantOptions = plants
    .filter((plant) => plant.active || plant.id === plantId)
    .map((plant) => ({ id: plant.id, label: plant.name, description: plant.address }));
  return (
    <>
      <SectionTitle title={t('orders.editor.dispatch')} />
      <SelectField {...bindField(form, 'plant_id')} icon="business-outline" options={plantOptions} />
      <Row gap="md" align="flex-start">
        <NumberField fill {...bindField(form, 'load_size')} unit={volumeUnit} />
        <NumberField fill {...bindField(form, 'conflict_window_minutes')} unit={t('units.minutes')} />
      </Row>
    </>
  );
}

export function OptionalFields({ form }: Pick<FieldsProps, 'form'>): ReactNode {
  return (
    <>
      <SectionTitle title={t('orders.editor.optional')} />
      <TextField {...bindField(form, 'purchase_order')} autoCapitalize="characters" autoCorrect={false} />
      <TextField {...bindField(form, 'notes')} hint={t('orders.editor.notesHint')} multiline />
    </>
  );
}
