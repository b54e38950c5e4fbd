import type { CompanyInput } from '@pourpace/shared/schemas/company';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../form/ChoiceField';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import type { AppForm } from '../form/use-app-form';
import { getUsualVolumeUnit, listCountryOptions, listTimezoneOptions } from './regions';

interface CompanyFieldsProps {
  form: AppForm<CompanyInput>;
  isVolumeUnitFixed?: boolean;
}

export function CompanyFields({ form: { control, setValue }, isVolumeUnitFixed }: CompanyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const countryOptions = useMemo(listCountryOptions, []);
  const [country, timezone] = useWatch({ control, name: ['country', 'timezone'] });

  const applyCountryDefaults = (newCountry: string | null): void => {
    if (newCountry === country) return;
    // In a country with several time zones, the user must choose.
    const [firstZone, secondZone] = listTimezoneOptions(newCountry);
    setValue('timezone', firstZone && !secondZone ? firstZone.id : '', { shouldDirty: true });
    if (!isVolumeUnitFixed) setValue('volume_unit', getUsualVolumeUnit(newCountry));
  };
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('company.name')}
        icon="business-outline"
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="country"
        label={t('company.country')}
        icon="globe-outline"
        options={countryOptions}
        onChange={applyCountryDefaults}
      />
      <SelectField
        control={control}
        name="timezone"
        label={t('company.timezone')}
        hint={t('company.timezoneHint')}
        icon="time-outline"
        options={listTimezoneOptions(country, timezone)}
      />
      <ChoiceField
        control={control}
        name="volume_unit"
        label={t('company.volumeUnit')}
        hint={t(isVolumeUnitFixed ? 'company.errorReasons.volume_unit_fixed' : 'company.volumeUnitHint')}
        readOnly={isVolumeUnitFixed}
        options={[
          { id: 'm3', label: t('company.volumeUnits.m3') },
          { id: 'yd3', label: t('company.volumeUnits.yd3') },
        ]}
      />
    </>
  );
}
