import { countAffectedLoads } from '@pourpace/shared/rules/load-effects';
import { isOrderFieldFixed, listChangedFields } from '@pourpace/shared/rules/order-changes';
import type { Order, OrderInput } from '@pourpace/shared/schemas/orders';
import type { LoadEffects } from '@pourpace/shared/schemas/pour-changes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useConfirmOrder, useCreateOrder, useReloadOrder, useUpdateOrder } from '../../../hooks/use-orders';
import { useCheckPourChange } from '../../../hooks/use-pour-changes';
import { hasErrorCode } from '../../../services/api-errors';
import { showSuccess } from '../../ui/Toast';
import type { OrderFormState } from './use-order-form';

const FIELDS_REQUIRED_TO_CONFIRM = ['requested_at', 'load_size'] as const;

export interface EditConflict {
  previous: Order;
  latest: Order;
}

export interface OrderSaving {
  /** The version of the order that the form's values are based on; undefined until a new order is stored. */
  baseOrder: Order | undefined;
  /** The effect on the loads, while it waits for the user's approval. */
  pendingEffects: LoadEffects | null;
  conflict: EditConflict | null;
  saveDraft(): Promise<void>;
  confirmDraft(): Promise<void>;
  /** Saves a confirmed order, or sets `pendingEffects` if that would change a load. */
  reviewChanges(): Promise<void>;
  applyChanges(): Promise<void>;
  closeSheets(): void;
}

export function useOrderSaving(
  form: OrderFormState,
  initialOrder: Order | undefined,
  onSaved: (orderId: string) => void,
): OrderSaving {
  const { t } = useTranslation();
  // A new order keeps one id across attempts, so a retry after a lost response cannot create a second order.
  const [orderId] = useState(() => initialOrder?.id ?? uuid.v4());
  const [baseOrder, setBaseOrder] = useState(initialOrder);
  const [pendingEffects, setPendingEffects] = useState<LoadEffects | null>(null);
  const [conflict, setConflict] = useState<EditConflict | null>(null);
  const createOrder = useCreateOrder().mutateAsync;
  const updateOrder = useUpdateOrder(orderId).mutateAsync;
  const confirmOrder = useConfirmOrder().mutateAsync;
  const reloadOrder = useReloadOrder(orderId).mutateAsync;
  const checkPourChange = useCheckPourChange(orderId).mutateAsync;

  async function storeValues(values: OrderInput): Promise<Order> {
    const storedOrder = baseOrder ?? (await createOrder({ ...values, id: orderId }));
    const hasChanges = listChangedFields(storedOrder, values).length > 0;
    const order = hasChanges ? await updateOrder({ ...values, version: storedOrder.version }) : storedOrder;
    setBaseOrder(order);
    return order;
  }

  function finishSaving({ number }: Order, outcome: 'draftSaved' | 'confirmed' | 'changesSaved'): void {
    showSuccess(t(`orders.editor.${outcome}`, { number }));
    onSaved(orderId);
  }

  /** Copies the latest values into the fields that this user has not changed or can no longer change. */
  async function mergeLatestOrder(previous: Order, values: OrderInput): Promise<void> {
    const latest = await reloadOrder();
    const isAlreadySaved =
      latest.state !== 'draft' && latest.state !== 'cancelled' && listChangedFields(latest, values).length === 0;
    // An earlier attempt succeeded, and only its response was lost.
    if (isAlreadySaved) return finishSaving(latest, previous.state === 'draft' ? 'confirmed' : 'changesSaved');

    const editedFields = listChangedFields(previous, values);
    for (const field of listChangedFields(latest, values)) {
      const keepsInput = editedFields.includes(field) && !isOrderFieldFixed(latest.state, field);
      if (!keepsInput) form.resetField(field, { defaultValue: latest[field] });
    }
    setBaseOrder(latest);
    setConflict({ previous, latest });
  }

  function createSaveHandler(saveValues: (values: OrderInput) => Promise<void>): () => Promise<void> {
    return form.createSubmitHandler(async (values) => {
      try {
        await saveValues(values);
      } catch (error) {
        if (!baseOrder || !hasErrorCode(error, 'version_conflict')) throw error;
        await mergeLatestOrder(baseOrder, values);
      }
    });
  }

  /** The schema accepts a draft's empty fields, so they are marked after it has set its own errors. */
  async function confirmDraft(): Promise<void> {
    const emptyFields = FIELDS_REQUIRED_TO_CONFIRM.filter((field) => !form.getValues(field));
    const submitForm = createSaveHandler(async (values) => {
      if (emptyFields.length === 0) finishSaving(await confirmOrder(await storeValues(values)), 'confirmed');
    });
    await submitForm();
    for (const field of emptyFields) form.setError(field, { message: t('form.required') });
  }

  return {
    baseOrder,
    pendingEffects,
    conflict,
    saveDraft: createSaveHandler(async (values) => finishSaving(await storeValues(values), 'draftSaved')),
    confirmDraft,
    reviewChanges: createSaveHandler(async (values) => {
      const effects = await checkPourChange({ type: 'edit', values, version: baseOrder?.version });
      if (countAffectedLoads(effects) > 0) setPendingEffects(effects);
      else finishSaving(await storeValues(values), 'changesSaved');
    }),
    applyChanges: createSaveHandler(async (values) => {
      setPendingEffects(null);
      finishSaving(await storeValues(values), 'changesSaved');
    }),
    closeSheets() {
      setPendingEffects(null);
      setConflict(null);
    },
  };
}
