import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { DeviceServices } from '../device/device-services';
import type { AppRuntime } from '../session/app-runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useDevice(): DeviceServices {
  return useRuntime().device;
}

/** Whether the latest request failed to reach the API. */
export function useIsOffline(): boolean {
  return useStore(useRuntime().connectionStore, (state) => !state.isReachable);
}
