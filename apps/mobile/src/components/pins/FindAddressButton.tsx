import type { AddressMatch } from '@pourpace/shared/schemas/geocoding';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAddressSearch } from '../../hooks/use-geocoding';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { showError } from '../ui/Toast';
import { useSetPin, type PinValues } from './pin-form';

interface AddressMatchesProps {
  matches: AddressMatch[];
  onSelect(match: AddressMatch): void;
}

/** A geocoded address runs from the house to the country, which is too long for a row's title. */
function splitAddress(address: string): { title: string; subtitle: string } {
  const parts = address.split(', ');
  return { title: parts.slice(0, 2).join(', '), subtitle: parts.slice(2).join(', ') };
}

function AddressMatches({ matches, onSelect }: AddressMatchesProps): ReactNode {
  const { t } = useTranslation();
  if (matches.length === 0) {
    return <EmptyState icon="search" title={t('common.noMatches')} message={t('masterData.pins.noMatchesHint')} />;
  }
  const attributions = [...new Set(matches.flatMap((match) => match.attribution ?? []))];
  return (
    <>
      {matches.map((match, index) => (
        <ListRow
          key={index}
          {...splitAddress(match.address)}
          icon="location"
          iconColor={colors.accent}
          onPress={() => onSelect(match)}
        />
      ))}
      {attributions.map((attribution) => (
        <AppText key={attribution} variant="small" color={colors.mutedText}>
          {attribution}
        </AppText>
      ))}
    </>
  );
}

/** Geocodes the form's address, and moves the pin to the match that the user picks. The address stays as typed. */
export function FindAddressButton(): ReactNode {
  const { t } = useTranslation();
  const address = useWatch<PinValues, 'address'>({ name: 'address' }).trim();
  const setPin = useSetPin();
  const search = useAddressSearch();

  const findAddress = (): void => {
    Keyboard.dismiss();
    search.mutate(address, { onError: showError });
  };
  const selectMatch = (match: AddressMatch): void => {
    search.reset();
    setPin(match);
  };
  return (
    <>
      <Button
        fill
        variant="secondary"
        icon="search"
        label={t('masterData.pins.findAddress')}
        disabled={address === ''}
        loading={search.isPending}
        onPress={findAddress}
      />
      {search.isSuccess && (
        <Sheet title={t('masterData.pins.matchesTitle')} subtitle={search.variables} onClose={search.reset}>
          <AddressMatches matches={search.data} onSelect={selectMatch} />
        </Sheet>
      )}
    </>
  );
}
