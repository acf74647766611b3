import { useLayoutEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { movePage, selectPage } from "@/hooks/scan-store";
import { useServices } from "@/hooks/use-runtime";
import { createThemedStyles } from "@/hooks/use-theme";
import type { ScanPage } from "@/lib/scan/scan-page";
import { motion, radius } from "@/theme";

import { PagePreview } from "./PagePreview";
import {
  getDraggedX,
  getDropIndex,
  THUMBNAIL_PITCH,
  THUMBNAIL_SIZE,
  type ThumbnailDrag,
} from "./use-thumbnail-drag";

const LIFT_DELAY_MS = 300;
const MOVES = [
  { name: "earlier", indexOffset: -1 },
  { name: "later", indexOffset: 1 },
] as const;

type PageThumbnailProps = {
  page: ScanPage;
  pageIndex: number;
  pageCount: number;
  isSelected: boolean;
  thumbnailDrag: ThumbnailDrag;
};

export function PageThumbnail({
  page,
  pageIndex,
  pageCount,
  isSelected,
  thumbnailDrag: { drag, scrollX, setAutoScroll },
}: PageThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playHaptic } = useServices();

  const lift = (): void => {
    playHaptic("lift");
    setAutoScroll(true);
  };
  const drop = (dropIndex: number): void => {
    setAutoScroll(false);
    if (dropIndex === pageIndex) drag.set(null);
    else movePage(pageIndex, dropIndex);
  };
  // After a move the drag ends only here, once the new order is rendered, so nothing jumps back.
  useLayoutEffect(() => drag.set(null), [drag, pageIndex]);

  const dragGesture = Gesture.Pan()
    .withTestId(`thumbnail-${pageIndex}`)
    .activateAfterLongPress(LIFT_DELAY_MS)
    .onStart(() => {
      drag.set({ pageIndex, translationX: 0, startScrollX: scrollX.get() });
      scheduleOnRN(lift);
    })
    .onUpdate(({ translationX }) => {
      const currentDrag = drag.get();
      if (currentDrag) drag.set({ ...currentDrag, translationX });
    })
    .onEnd((_event, isCompleted) => {
      const currentDrag = drag.get();
      const isDropped = isCompleted && currentDrag !== null;
      scheduleOnRN(
        drop,
        isDropped ? getDropIndex(currentDrag, scrollX.get(), pageCount) : pageIndex,
      );
    });

  const positionStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    if (currentDrag?.pageIndex === pageIndex) {
      const translateX = getDraggedX(currentDrag, scrollX.get());
      return { zIndex: 1, transform: [{ translateX }, { scale: 1.08 }] };
    }
    let slotIndex = pageIndex;
    if (currentDrag) {
      // The slot in the order without the dragged page, and then with it at the drop index.
      if (slotIndex > currentDrag.pageIndex) slotIndex -= 1;
      if (slotIndex >= getDropIndex(currentDrag, scrollX.get(), pageCount)) slotIndex += 1;
    }
    const translateX = withTiming(slotIndex * THUMBNAIL_PITCH, { duration: motion.exitMs });
    return { zIndex: 0, transform: [{ translateX }, { scale: 1 }] };
  });

  const getLabel = (index: number): string =>
    t("scan.pageOfCount", { pageNumber: index + 1, pageCount });
  const moves = MOVES.map(({ name, indexOffset }) => ({
    name,
    toIndex: pageIndex + indexOffset,
  })).filter(({ toIndex }) => toIndex >= 0 && toIndex < pageCount);
  const applyMove = (actionName: string): void => {
    const move = moves.find(({ name }) => name === actionName);
    if (!move) return;
    movePage(pageIndex, move.toIndex);
    AccessibilityInfo.announceForAccessibility(getLabel(move.toIndex));
  };

  // The file is redrawn when another page opens. Until then, only a rotation is shown.
  const rotation = 90 * (page.edits.quarterTurnCount - page.thumbnail.edits.quarterTurnCount);

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-x">
      <Animated.View style={[styles.slot, positionStyle]}>
        <Touchable
          label={getLabel(pageIndex)}
          role="radio"
          aria-checked={isSelected}
          accessibilityActions={moves.map(({ name }) => ({ name, label: t(`scan.move.${name}`) }))}
          onAccessibilityAction={({ nativeEvent }) => applyMove(nativeEvent.actionName)}
          onPress={() => selectPage(pageIndex)}
          style={[styles.frame, isSelected && styles.selectedFrame]}
        >
          <View style={styles.paper}>
            <PagePreview
              uri={page.thumbnail.uri}
              contentFit="cover"
              style={[styles.image, { transform: [{ rotate: `${rotation}deg` }] }]}
            />
            <View style={styles.badge}>
              <AppText
                variant="micro"
                color="onInverseSurface"
                isTabular
                maxFontSizeMultiplier={1.4}
              >
                {pageIndex + 1}
              </AppText>
            </View>
          </View>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { position: "absolute", left: 0, ...THUMBNAIL_SIZE },
  frame: {
    flex: 1,
    padding: 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selectedFrame: { borderColor: colors.primary },
  paper: {
    flex: 1,
    alignItems: "center",
    overflow: "hidden",
    borderRadius: radius.card - 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Square, so that it covers the frame at any rotation.
  image: { height: "100%", aspectRatio: 1 },
  badge: {
    position: "absolute",
    right: 2,
    bottom: 2,
    paddingHorizontal: 5,
    borderRadius: radius.full,
    backgroundColor: colors.inverseSurface,
  },
}));
