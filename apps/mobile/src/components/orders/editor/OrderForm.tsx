import { CANCELLABLE_ORDER_STATES } from '@pourpace/shared/rules/order-changes';
import type { Order } from '@pourpace/shared/schemas/orders';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderOptions } from '../../../hooks/use-order-options';
import { joinDetails } from '../../../i18n/formatter';
import { FormScreen } from '../../form/FormScreen';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { CancelOrderButton } from '../CancelOrderButton';
import { ConflictSheet, ReviewSheet } from './EditorSheets';
import { ConcreteFields, DeliveryFields, DispatchFields, OptionalFields } from './OrderFields';
import { useOrderForm } from './use-order-form';
import { useOrderSaving, type OrderSaving } from './use-order-saving';

function DraftButtons({ saving, isSubmitting }: { saving: OrderSaving; isSubmitting: boolean }): ReactNode {
  const { t } = useTranslation();
  const [pressedAction, setPressedAction] = useState<'saveDraft' | 'confirmDraft'>();
  return (
    <Row>
      {(['saveDraft', 'confirmDraft'] as const).map((action) => (
        <Button
          key={action}
          fill
          variant={action === 'saveDraft' ? 'secondary' : 'primary'}
          label={t(`orders.editor.${action}`)}
          disabled={isSubmitting}
          loading={isSubmitting && action === pressedAction}
          onPress={() => {
            setPressedAction(action);
            void saving[action]();
          }}
        />
      ))}
    </Row>
  );
}

export function OrderForm({ order, options }: { order?: Order; options: OrderOptions }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOrder = (orderId: string): void => navigation.dispatch(StackActions.popTo('OrderDetail', { orderId }));
  const form = useOrderForm(order, options);
  const saving = useOrderSaving(form, order, openOrder);
  const { baseOrder, pendingEffects, conflict, closeSheets } = saving;
  const { isSubmitting } = form.formState;
  const state = baseOrder?.state ?? 'draft';

  const footer =
    state === 'draft' ? (
      <DraftButtons saving={saving} isSubmitting={isSubmitting} />
    ) : (
      <Button
        label={t('orders.editor.saveChanges')}
        disabled={state === 'cancelled'}
        loading={isSubmitting}
        onPress={saving.reviewChanges}
      />
    );
  return (
    <FormScreen
      control={form.control}
      title={t(order ? 'orders.editor.editTitle' : 'orders.newOrder')}
      subtitle={baseOrder && joinDetails(baseOrder.number, t(`orderStates.${state}`))}
      footer={footer}
    >
      <DeliveryFields form={form} state={state} />
      <ConcreteFields form={form} state={state} mixes={options.mixes} />
      <DispatchFields form={form} plants={options.plants} />
      <OptionalFields form={form} />
      {!baseOrder && <Button variant="text" label={t('common.cancel')} onPress={navigation.goBack} />}
      {baseOrder && CANCELLABLE_ORDER_STATES.includes(state) && (
        <CancelOrderButton
          order={baseOrder}
          // The input stays, but leaving no longer asks whether to discard it.
          onConfirmed={() => form.reset(form.getValues())}
          onCancelled={() => openOrder(baseOrder.id)}
        />
      )}
      {pendingEffects && <ReviewSheet effects={pendingEffects} onApply={saving.applyChanges} onClose={closeSheets} />}
      {conflict && <ConflictSheet conflict={conflict} onClose={closeSheets} />}
    </FormScreen>
  );
}
