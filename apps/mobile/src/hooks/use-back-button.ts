import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the calling screen is focused, Android's back button calls `listener` instead of leaving the screen. */
export function useBackButton(listener: () => void): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(listener);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
