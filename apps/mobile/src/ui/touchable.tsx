import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A browser's checkbox answers to Space, but react-native-web gives that key to buttons alone. */
function pressOnSpace({ role, onPress }: TouchableProps): object | undefined {
  if (role !== 'checkbox' && role !== 'radio' && role !== 'tab') return undefined;
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** The base of every control: thumb-sized, dimmed while pressed or disabled. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressOnSpace(rest)}
      {...rest}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
