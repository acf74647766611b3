import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { moveCorner, type CornerIndex } from "@/domain/scan/crop";
import type { Quad, Size } from "@/domain/scan/geometry";
import { createThemedStyles } from "@/hooks/use-theme";
import { lightColors, radius, sizes } from "@/theme";

const CORNER_NAMES = ["topLeft", "topRight", "bottomRight", "bottomLeft"] as const;

/** Each accessibility action moves the corner by this fraction of the page. */
const STEP = 0.05;
const MOVES = [
  { name: "left", x: -STEP, y: 0 },
  { name: "right", x: STEP, y: 0 },
  { name: "up", x: 0, y: -STEP },
  { name: "down", x: 0, y: STEP },
] as const;

type CropHandleProps = {
  cornerIndex: CornerIndex;
  /** The crop as it is drawn, which follows the finger on the UI thread. */
  liveCrop: SharedValue<Quad>;
  pageSize: Size;
  onDragStart: (cornerIndex: CornerIndex) => void;
  onCommit: (crop: Quad) => void;
};

export function CropHandle({
  cornerIndex,
  liveCrop,
  pageSize: { width, height },
  onDragStart,
  onCommit,
}: CropHandleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dragOrigin = useSharedValue({ x: 0, y: 0 });

  const dragGesture = Gesture.Pan()
    .withTestId(`crop-corner-${cornerIndex}`)
    .minDistance(0)
    .onStart(() => {
      dragOrigin.set(liveCrop.get()[cornerIndex]);
      scheduleOnRN(onDragStart, cornerIndex);
    })
    .onUpdate(({ translationX, translationY }) => {
      const { x, y } = dragOrigin.get();
      const target = { x: x + translationX / width, y: y + translationY / height };
      liveCrop.set(moveCorner(liveCrop.get(), cornerIndex, target));
    })
    .onEnd(() => scheduleOnRN(onCommit, liveCrop.get()));

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = liveCrop.get()[cornerIndex];
    return { transform: [{ translateX: x * width }, { translateY: y * height }] };
  });

  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const move = MOVES.find(({ name }) => name === nativeEvent.actionName);
    if (!move) return;
    const { x, y } = liveCrop.get()[cornerIndex];
    const crop = moveCorner(liveCrop.get(), cornerIndex, { x: x + move.x, y: y + move.y });
    onCommit(crop);
    AccessibilityInfo.announceForAccessibility(
      t("scan.cornerPosition", {
        x: Math.round(100 * crop[cornerIndex].x),
        y: Math.round(100 * crop[cornerIndex].y),
      }),
    );
  };

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={t(`scan.corners.${CORNER_NAMES[cornerIndex]}`)}
        accessibilityActions={MOVES.map(({ name }) => ({ name, label: t(`scan.move.${name}`) }))}
        onAccessibilityAction={handleAction}
        style={[styles.target, positionStyle]}
      >
        <View style={styles.knob} />
      </Animated.View>
    </GestureDetector>
  );
}

// The target is centred on its corner because the page is inset by half of its size.
const useStyles = createThemedStyles((colors) => ({
  target: {
    position: "absolute",
    top: 0,
    left: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: 26,
    height: 26,
    borderRadius: radius.full,
    borderWidth: 4,
    borderColor: colors.primary,
    backgroundColor: lightColors.surface,
  },
}));
