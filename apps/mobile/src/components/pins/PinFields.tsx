import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeatures } from '../../hooks/use-features';
import { useDevice } from '../../hooks/use-runtime';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { Row } from '../ui/Layout';
import { SectionTitle } from '../ui/SectionTitle';
import { CoordinatesField } from './CoordinatesField';
import { CurrentLocationButton } from './CurrentLocationButton';
import { FindAddressButton } from './FindAddressButton';
import type { PinValues } from './pin-form';
import { PinMap, type PinMapProps } from './PinMap';

/** The address, pin and geofence radius of the enclosing plant or site form. */
export function PinFields({ kind, readOnly }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<PinValues>();
  const { map } = useDevice();
  const canGeocode = useFeatures().data?.geocoding;
  return (
    <>
      <TextField
        control={control}
        name="address"
        label={t('masterData.pins.address')}
        placeholder={t('masterData.pins.addressPlaceholder')}
        autoCapitalize="words"
        readOnly={readOnly}
      />
      <SectionTitle title={t('masterData.pins.title')} />
      {!readOnly && (
        <Row>
          {canGeocode && <FindAddressButton />}
          <CurrentLocationButton />
        </Row>
      )}
      <CoordinatesField readOnly={readOnly} />
      {map.isAvailable && <PinMap kind={kind} readOnly={readOnly} />}
      <NumberField
        control={control}
        name="geofence_m"
        label={t('masterData.pins.radius')}
        hint={t('masterData.pins.radiusHint')}
        unit={t('units.meters')}
        separatorMeaning="thousands"
        readOnly={readOnly}
      />
    </>
  );
}
