import type { ReactNode } from "react";

import { createThemedStyles } from "@/hooks/use-theme";
import { radius, sizes, type ColorName } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without the disc behind the icon. */
  isPlain?: boolean;
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  isPlain = false,
  color = isPlain ? "textSecondary" : "textPrimary",
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, !isPlain && styles.disc]}
    >
      <Icon name={icon} size={isPlain ? 18 : 20} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
