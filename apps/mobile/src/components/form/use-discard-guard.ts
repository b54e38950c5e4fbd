import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from './confirm-discard';

/** While `hasUnsavedInput`, leaving the screen by any means asks first. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
