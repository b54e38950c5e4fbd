import { createLoadTicketSchema, WATER_UNIT_SYMBOLS } from '@pourpace/shared/schemas/tickets';
import type { Trip } from '@pourpace/shared/schemas/trips';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { useCompany } from '../../hooks/use-session';
import { useEnqueueTicket, useTicketEntries } from '../../hooks/use-tickets';
import { joinDetails } from '../../i18n/formatter';
import { CheckboxField } from '../form/CheckboxField';
import { FormScreen } from '../form/FormScreen';
import { NumberField } from '../form/NumberField';
import { ReasonField } from '../form/ReasonField';
import { TextField } from '../form/TextField';
import { useAppForm } from '../form/use-app-form';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { showSuccess } from '../ui/Toast';
import { SignatureField } from './SignatureField';

/** A correction starts without the earlier signature, because that signature confirmed the earlier figures. */
export function TicketForm({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { volumeUnit, formatVolume } = useFormatter();
  const waterUnit = WATER_UNIT_SYMBOLS[useCompany().volume_unit];
  // The entries when the form opened.
  const [entries] = useState(useTicketEntries(trip).entries);
  const enqueueTicket = useEnqueueTicket(trip);
  const defaultValues = {
    water_added: entries?.water_added ?? '0',
    returned_volume: entries?.returned_volume ?? '0',
    receiver_name: entries?.receiver_name ?? '',
    signature_path: '',
    unsigned: Boolean(entries?.unsigned_reason),
    unsigned_reason: entries?.unsigned_reason ?? '',
  };
  const { control, formState, createSubmitHandler } = useAppForm(createLoadTicketSchema(trip.volume), defaultValues);
  const isUnsigned = useWatch({ control, name: 'unsigned' });

  const saveTicket = createSubmitHandler(async (input) => {
    await enqueueTicket(input);
    showSuccess(t('tickets.saved'));
    navigation.goBack();
  });
  return (
    <FormScreen
      control={control}
      title={t('driver.ticket', { number: trip.ticket_no ?? '' })}
      subtitle={joinDetails(formatVolume(trip.volume), trip.mix.code, trip.site_name)}
      footer={<Button label={t('tickets.save')} loading={formState.isSubmitting} onPress={saveTicket} />}
    >
      {entries?.signature_path && (
        <Notice tone="warning" title={t('tickets.replacesSignedTitle')} message={t('tickets.replacesSignedMessage')} />
      )}
      <Row gap="md" align="flex-start">
        <NumberField fill control={control} name="water_added" label={t('tickets.waterAdded')} unit={waterUnit} />
        <NumberField
          fill
          control={control}
          name="returned_volume"
          label={t('tickets.returnedVolume')}
          unit={volumeUnit}
        />
      </Row>
      <TextField
        control={control}
        name="receiver_name"
        label={t('tickets.receiverName')}
        placeholder={t('tickets.receiverPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CheckboxField control={control} name="unsigned" label={t('tickets.unsigned')} />
      {isUnsigned ? (
        <ReasonField
          control={control}
          name="unsigned_reason"
          label={t('tickets.unsignedReason')}
          commonReasons={t('tickets.unsignedReasons', { returnObjects: true })}
        />
      ) : (
        <SignatureField control={control} name="signature_path" label={t('tickets.signature')} />
      )}
    </FormScreen>
  );
}
