import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { FloatingBar } from "@/components/FloatingBar";
import { IconButton } from "@/components/IconButton";
import { layoutStyles } from "@/components/layout-styles";
import { Sheet } from "@/components/Sheet";
import { MAX_PAGE_COUNT } from "@/domain/scan/limits";
import { getFreePageCount, useScanStore } from "@/hooks/scan-store";
import { spacing } from "@/theme";

import { ActivityProgress } from "./ActivityProgress";
import { ExportSheet } from "./ExportSheet";
import { PageEditor } from "./PageEditor";
import { PageSourceList } from "./PageSourceList";
import { PdfPageChooser } from "./PdfPageChooser";
import { ProblemBanners } from "./ProblemBanners";
import { ScanFooter } from "./ScanFooter";
import { ScanLayout } from "./ScanLayout";
import { useAddPages } from "./use-add-pages";
import { useDiscardGuard } from "./use-discard-guard";
import { useScanOutput } from "./use-scan-output";

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const { pages, selectedIndex, activity, pdfChoice, jobController } = useScanStore();
  const [openSheet, setOpenSheet] = useState<"sources" | "export" | null>(null);
  const addPages = useAddPages();
  const { extractScanText, exportScan } = useScanOutput();
  const { leaveToType } = useDiscardGuard();

  if (pdfChoice) return <PdfPageChooser key={pdfChoice.file.uri} choice={pdfChoice} />;

  const page = activity ? undefined : pages[selectedIndex];
  const pageCount = pages.length;
  const closeSheet = (): void => setOpenSheet(null);
  const offerSources = (): void => {
    if (getFreePageCount() > 0) setOpenSheet("sources");
    else useScanStore.setState({ problems: [{ code: "pageLimit" }] });
  };

  return (
    <ScanLayout
      isModal
      title={
        page ? t("scan.pageOfCount", { pageNumber: selectedIndex + 1, pageCount }) : t("scan.title")
      }
      action={
        page && (
          <IconButton
            icon="share-outline"
            label={t("scan.export.title")}
            isDisabled={jobController !== null}
            onPress={() => setOpenSheet("export")}
          />
        )
      }
      footer={<ScanFooter onExtract={extractScanText} onTypeInstead={() => void leaveToType()} />}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[layoutStyles.column, styles.content]}
      >
        <ProblemBanners />
        {activity && <ActivityProgress activity={activity} />}
        {page && <PageEditor page={page} pageIndex={selectedIndex} onAddPages={offerSources} />}
        {!activity && !page && (
          <>
            <View style={styles.emptyArea}>
              <EmptyState
                icon="scan-outline"
                title={t("scan.empty.title")}
                message={t("scan.empty.message", { maxPageCount: MAX_PAGE_COUNT })}
              />
              <FloatingBar />
            </View>
            <PageSourceList onPick={addPages} />
          </>
        )}
      </ScrollView>
      {openSheet === "sources" && (
        <Sheet title={t("scan.addPages")} onClose={closeSheet}>
          <PageSourceList
            onPick={(source) => {
              closeSheet();
              addPages(source);
            }}
          />
        </Sheet>
      )}
      {openSheet === "export" && (
        <ExportSheet pageCount={pageCount} onExport={exportScan} onClose={closeSheet} />
      )}
    </ScanLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
  emptyArea: { flexGrow: 1 },
});
