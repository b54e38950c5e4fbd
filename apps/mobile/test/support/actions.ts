import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled button with `name`. If several match, the last is pressed, which is the topmost. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(buttons.at(-1)));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function selectOption(fieldLabel, optionLabel) {
  await pressButton(fieldLabel);
  await pressButton(optionLabel);
}

export async function selectTimestamp(fieldLabel, timestamp) {
  await pressButton(fieldLabel);
  await enterText('Date picker', timestamp);
}

/** Opens a tab or another screen through the drawer. */
export async function openMenuItem(label) {
  await pressButton('Open menu');
  // The drawer's accessibility props are animated, and Jest never applies them.
  const elements = await screen.findAllByLabelText(label, { includeHiddenElements: true });
  const item = elements.find((element) => element.props.role === 'menuitem');
  await act(async () => void fireEvent.press(item));
}
