import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { FloatingBar } from "@/components/FloatingBar";
import { createThemedStyles } from "@/hooks/use-theme";
import type { ScanPage } from "@/lib/scan/scan-page";
import { radius } from "@/theme";

import { PageStage } from "./PageStage";
import { PageStrip } from "./PageStrip";
import { PageTools } from "./PageTools";

type PageEditorProps = { page: ScanPage; pageIndex: number; onAddPages: () => void };

export function PageEditor({ page, pageIndex, onAddPages }: PageEditorProps): ReactNode {
  const styles = useStyles();
  const [isCropping, setIsCropping] = useState(true);
  return (
    <>
      <View style={styles.stage}>
        <PageStage key={page.id} page={page} isCropping={isCropping} />
        <FloatingBar />
      </View>
      <View>
        <PageTools
          page={page}
          pageIndex={pageIndex}
          isCropping={isCropping}
          onToggleCrop={() => setIsCropping(!isCropping)}
        />
        <PageStrip onAddPages={onAddPages} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: {
    flexGrow: 1,
    minHeight: 220,
    overflow: "hidden",
    borderRadius: radius.button,
    backgroundColor: colors.track,
  },
}));
