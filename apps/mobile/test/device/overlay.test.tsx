import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { Overlay } from '../../src/components/ui/Overlay';

function renderOverlay() {
  const onRequestClose = jest.fn();
  render(
    <Overlay onRequestClose={onRequestClose}>
      <Text>Content</Text>
    </Overlay>,
  );
  return onRequestClose;
}

it("requests closing on Android's back button and on VoiceOver's escape gesture", () => {
  const onRequestClose = renderOverlay();

  fireEvent(screen.getByText('Content'), Platform.select({ android: 'requestClose', ios: 'accessibilityEscape' }));

  expect(onRequestClose).toHaveBeenCalled();
});

it('presents a native modal only on Android', () => {
  renderOverlay();

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.select({ android: 1, ios: 0 }));
});
