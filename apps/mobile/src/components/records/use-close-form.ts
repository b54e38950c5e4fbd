import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Returns a function that discards the form's input and calls `leaveScreen` without the discard confirmation.
 * It leaves in an effect, because the discard guard sees the reset only after a render.
 */
export function useCloseForm(form: { reset(): void }, leaveScreen: () => void): () => void {
  const [isClosing, setIsClosing] = useState(false);
  const leaveAfterReset = useEffectEvent(leaveScreen);
  useEffect(() => {
    if (isClosing) leaveAfterReset();
  }, [isClosing]);
  return () => {
    form.reset();
    setIsClosing(true);
  };
}
