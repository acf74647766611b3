import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useColors } from "@/hooks/use-theme";
import { radius, sizes, tones, type Tone } from "@/theme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  tone?: Tone;
  /** Round completes a task; square selects an item. */
  shape?: "round" | "square";
  size?: number;
  style?: StyleProp<ViewStyle>;
};

export function Checkbox({
  label,
  isChecked,
  onPress,
  tone = "primary",
  shape = "round",
  size = 24,
  style,
}: CheckboxProps): ReactNode {
  const color = useColors()[tones[tone].foreground];
  return (
    <Touchable
      label={label}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.box,
          styles[shape],
          { width: size, height: size, borderColor: color },
          isChecked && { backgroundColor: color },
        ]}
      >
        {isChecked && <Icon name="checkmark" size={size - 8} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  box: { alignItems: "center", justifyContent: "center", borderWidth: 1.5 },
  round: { borderRadius: radius.full },
  square: { borderRadius: 7 },
});
