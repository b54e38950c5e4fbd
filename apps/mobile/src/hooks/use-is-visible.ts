import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the calling screen is the focused one and the app is in the foreground. */
export function useIsVisible(): boolean {
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  return useIsFocused() && isInForeground;
}
