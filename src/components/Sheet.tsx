import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { registerMountedSheet } from "@/hooks/sheet-store";
import { createThemedStyles } from "@/hooks/use-theme";
import { motion, radius, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";

/** The second tap of a double tap on the control that opened the sheet must not close it. */
const BACKDROP_DELAY_MS = 500;

type SheetProps = {
  /** The sheet's name for the screen reader, and its heading unless `isTitleHidden`. */
  title: string;
  subtitle?: string;
  isTitleHidden?: boolean;
  /** Called when the user closes the sheet. The parent then unmounts it. */
  onClose: () => void;
  children: ReactNode;
};

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const [isCloseEnabled, setIsCloseEnabled] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsCloseEnabled(true), BACKDROP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <BottomSheetBackdrop
      {...props}
      // 0 is the open snap point. "none" would remount the view.
      pressBehavior={isCloseEnabled ? "close" : 0}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessibilityLabel={t("common.close")}
      accessibilityHint=""
    />
  );
}

/** A modal bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  isTitleHidden,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const animationConfigs = useBottomSheetTimingConfigs({
    duration: motion.enterMs,
    easing: Easing.out(Easing.cubic),
  });
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    const modal = modalRef.current;
    // The library avoids the keyboard only for an input inside the sheet, which mounts later.
    Keyboard.dismiss();
    modal?.present();
    const unregisterSheet = registerMountedSheet();
    return () => {
      // Without this, a sheet that is unmounted before its first layout stays on screen.
      modal?.dismiss();
      unregisterSheet();
      Keyboard.dismiss();
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const handleDismiss = (): void => {
    // The library also reports the exit animation that follows an unmount, when the ref is empty.
    if (modalRef.current !== null) onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the sheet is one accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={animationConfigs}
      topInset={insets.top + spacing.sm}
      maxDynamicContentSize={height - insets.top - spacing.xxl}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - sizes.readableWidth) / 2) }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          {!isTitleHidden && (
            <View style={styles.header}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="caption" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's own background and handle are announced as sliders, in English.
function SheetBackground(): ReactNode {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { gap: 2 },
}));
