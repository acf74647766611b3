import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

type TouchableProps = Omit<PressableProps, "style"> & {
  /** What the screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, and the pressed and disabled looks. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        // A busy control says what is happening, so its label stays readable.
        pressableProps.disabled && !pressableProps["aria-busy"] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
