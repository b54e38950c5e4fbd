import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * A `Modal` is a view controller on iOS, and UIKit ignores presenting or dismissing one while another is open or
 * closing. A window overlay is a plain view, so overlays can open and close in any order.
 */
function WindowOverlay({ onRequestClose, children }: OverlayProps): ReactNode {
  // A layout effect runs before a field inside the overlay takes the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function ModalOverlay(props: OverlayProps): ReactNode {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} />;
}

/** Covers the whole window, above the overlays that were mounted earlier. */
export const Overlay = Platform.OS === 'ios' ? WindowOverlay : ModalOverlay;
