import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton } from './actions';

/** Fills in the open editor, saves, and waits until it has closed. */
export async function saveRecord(textsByLabel = {}) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Save')).not.toBeOnTheScreen());
}
