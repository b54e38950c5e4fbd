import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton } from './actions';

/** A toast that is unmounted while it slides in leaves a timer that outlives the test file. */
async function dismissToast(title) {
  const toast = await screen.findByText(title);
  await act(async () => void fireEvent.press(toast));
  await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
}

/** Fills in the open editor, saves, and waits until it has closed. */
export async function saveRecord(textsByLabel = {}) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
  await pressButton('Save');
  await dismissToast('Saved');
  await waitFor(() => expect(screen.queryByLabelText('Save')).not.toBeOnTheScreen());
}
