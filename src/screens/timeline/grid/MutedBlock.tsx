import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/Touchable";
import { createThemedStyles } from "@/hooks/use-theme";
import { radius } from "@/theme";

import { getBlockLayout, type BlockFrame } from "./block-frame";
import { BlockText } from "./BlockText";

type MutedBlockProps = {
  frame: BlockFrame;
  title: string;
  detail: string;
  label: string;
  onPress: () => void;
};

/** A grey block without a stripe or a checkbox. */
export function MutedBlock({ frame, title, detail, label, onPress }: MutedBlockProps): ReactNode {
  const styles = useStyles();
  const { targetStyle, visibleHeight, hasTimeLine, titleLineCount } = getBlockLayout(frame);
  return (
    <Touchable label={label} onPress={() => onPress()} style={targetStyle}>
      <View style={[styles.block, hasTimeLine && styles.tall, { height: visibleHeight }]}>
        <BlockText variant="callout" color="textSecondary" numberOfLines={titleLineCount}>
          {title}
        </BlockText>
        {hasTimeLine && (
          <BlockText variant="micro" color="textSecondary" isTabular>
            {detail}
          </BlockText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    justifyContent: "center",
    overflow: "hidden",
    paddingLeft: 10,
    paddingRight: 4,
    borderRadius: radius.block,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSecondary,
  },
  tall: { justifyContent: "flex-start", paddingTop: 7 },
}));
