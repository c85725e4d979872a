import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM } from './theme';
import { ToastOutlet } from './toast';
import { useScreenBlur } from './use-screen-blur';

interface OverlayProps {
  label: string;
  /** Called for a tap outside, Escape, and Back on Android or in a browser. */
  onClose(): void;
  children: ReactNode;
}

/** Dims the app and holds a dialog or sheet clear of the status bar and the keyboard. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  useScreenBlur(onClose);
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* Not a Pressable, which would take the focus ahead of the content. */}
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: top + 16, paddingLeft: left, paddingRight: right }]}
      >
        <View style={styles.stage} onAccessibilityEscape={onClose}>
          {children}
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, backgroundColor: SCRIM },
  stage: { flex: 1, pointerEvents: 'box-none' },
});
