import {
  Circle,
  Group,
  Path,
  Picture,
  rect,
  rrect,
  type SkPicture,
} from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { useDerivedValue, type SharedValue } from "react-native-reanimated";

import type { CornerIndex } from "@/domain/scan/crop";
import type { Quad, Size } from "@/domain/scan/geometry";
import type { Colors } from "@/theme";

const MAGNIFIER_RADIUS = 52;
const MAGNIFICATION = 2.5;
const MAGNIFIER_BOUNDS = rrect(
  rect(-MAGNIFIER_RADIUS, -MAGNIFIER_RADIUS, 2 * MAGNIFIER_RADIUS, 2 * MAGNIFIER_RADIUS),
  MAGNIFIER_RADIUS,
  MAGNIFIER_RADIUS,
);

/** The magnifier's centre is this far from the corner, clear of the finger. */
const MAGNIFIER_DISTANCE = 96;

// Skia's canvas has its own React root, without the app's contexts, so the colours are a prop.
type CropOverlayProps = {
  picture: SkPicture;
  liveCrop: SharedValue<Quad>;
  pageSize: Size;
  draggedCornerIndex: CornerIndex | null;
  colors: Colors;
};

/** Drawn over the uncropped page: the crop's outline, and a magnifier during a drag. */
export function CropOverlay({
  picture,
  liveCrop,
  pageSize: { width, height },
  draggedCornerIndex,
  colors,
}: CropOverlayProps): ReactNode {
  const cornerIndex = draggedCornerIndex ?? 0;
  const outline = useDerivedValue(() => {
    const points = liveCrop.get().map(({ x, y }) => `${x * width} ${y * height}`);
    return `M${points.join("L")}Z`;
  });
  const outside = useDerivedValue(() => `M0 0H${width}V${height}H0Z${outline.get()}`);
  const magnifierTransform = useDerivedValue(() => {
    const { x, y } = liveCrop.get()[cornerIndex];
    // Above the finger where there is room, and otherwise beside it.
    const isAbove = y * height > MAGNIFIER_DISTANCE + MAGNIFIER_RADIUS;
    const sideOffset = x < 0.5 ? MAGNIFIER_DISTANCE : -MAGNIFIER_DISTANCE;
    const centerX = x * width + (isAbove ? 0 : sideOffset);
    return [
      { translateX: Math.max(MAGNIFIER_RADIUS, Math.min(width - MAGNIFIER_RADIUS, centerX)) },
      { translateY: Math.max(MAGNIFIER_RADIUS, y * height - MAGNIFIER_DISTANCE) },
    ];
  });
  const zoomTransform = useDerivedValue(() => {
    const { x, y } = liveCrop.get()[cornerIndex];
    return [{ scale: MAGNIFICATION }, { translateX: -x * width }, { translateY: -y * height }];
  });

  return (
    <>
      <Path path={outside} fillType="evenOdd" color={colors.background} opacity={0.65} />
      <Path
        path={outline}
        style="stroke"
        strokeWidth={2}
        strokeJoin="round"
        color={colors.primary}
      />
      {draggedCornerIndex !== null && (
        <Group transform={magnifierTransform}>
          <Circle cx={0} cy={0} r={MAGNIFIER_RADIUS + 3} color={colors.primary} />
          <Circle cx={0} cy={0} r={MAGNIFIER_RADIUS} color={colors.track} />
          <Group clip={MAGNIFIER_BOUNDS}>
            <Group transform={zoomTransform}>
              <Picture picture={picture} />
              <Path path={outline} style="stroke" strokeWidth={0.8} color={colors.primary} />
            </Group>
          </Group>
        </Group>
      )}
    </>
  );
}
