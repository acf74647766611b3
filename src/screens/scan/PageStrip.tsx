import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated from "react-native-reanimated";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useScanStore } from "@/hooks/scan-store";
import { createThemedStyles } from "@/hooks/use-theme";
import { radius, spacing } from "@/theme";

import { PageThumbnail } from "./PageThumbnail";
import { THUMBNAIL_PITCH, THUMBNAIL_SIZE, useThumbnailDrag } from "./use-thumbnail-drag";

export function PageStrip({ onAddPages }: { onAddPages: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const pages = useScanStore((state) => state.pages);
  const selectedIndex = useScanStore((state) => state.selectedIndex);
  const { scrollRef, onScroll, stripWidth, setStripWidth, thumbnailDrag } = useThumbnailDrag(
    pages.length,
  );
  const selectedId = pages[selectedIndex]?.id;

  // Centres a newly selected page. A reorder alone leaves the strip where the user dropped a page.
  useEffect(() => {
    const centerX = (useScanStore.getState().selectedIndex + 0.5) * THUMBNAIL_PITCH;
    scrollRef.current?.scrollTo({ x: Math.max(0, centerX - stripWidth / 2) });
  }, [scrollRef, selectedId, stripWidth]);

  return (
    <View style={styles.row}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        onScroll={onScroll}
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
        style={styles.strip}
      >
        <View role="radiogroup" style={[styles.slots, { width: pages.length * THUMBNAIL_PITCH }]}>
          {pages.map((page, pageIndex) => (
            <PageThumbnail
              key={page.id}
              page={page}
              pageIndex={pageIndex}
              pageCount={pages.length}
              isSelected={pageIndex === selectedIndex}
              thumbnailDrag={thumbnailDrag}
            />
          ))}
        </View>
      </Animated.ScrollView>
      <Touchable label={t("scan.addPages")} onPress={() => onAddPages()} style={styles.addButton}>
        <Icon name="add" size={24} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  strip: { flexGrow: 0, flexShrink: 1 },
  slots: { height: THUMBNAIL_SIZE.height + spacing.sm, justifyContent: "center" },
  addButton: {
    width: THUMBNAIL_SIZE.width - spacing.sm,
    height: THUMBNAIL_SIZE.height - spacing.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card - 4,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.textSecondary,
  },
}));
