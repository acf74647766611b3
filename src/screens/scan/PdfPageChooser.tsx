import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { layoutStyles } from "@/components/layout-styles";
import { MAX_PAGE_COUNT } from "@/domain/scan/limits";
import type { PdfChoice } from "@/hooks/scan-store";
import { spacing } from "@/theme";

import { PdfPageOption } from "./PdfPageOption";
import { ScanLayout } from "./ScanLayout";

const COLUMN_COUNT = 3;

export function PdfPageChooser({ choice }: { choice: PdfChoice }): ReactNode {
  const { t } = useTranslation();
  const { file, pageCount, maxCount, submit } = choice;
  const pageIndexes = Array.from({ length: pageCount }, (_, pageIndex) => pageIndex);
  const firstIndexes = pageIndexes.slice(0, maxCount);
  const [chosenIndexes, setChosenIndexes] = useState(firstIndexes);
  const isOverLimit = pageCount > maxCount;

  const togglePage = (pageIndex: number): void =>
    setChosenIndexes((indexes) =>
      indexes.includes(pageIndex)
        ? indexes.filter((index) => index !== pageIndex)
        : [...indexes, pageIndex].sort((first, second) => first - second).slice(0, maxCount),
    );
  const selectLabel = isOverLimit
    ? t("scan.chooser.selectFirst", { maxCount })
    : t("scan.chooser.selectAll");

  const summary = (
    <View style={styles.summary}>
      <View style={styles.fileRow}>
        <View style={layoutStyles.fill}>
          <AppText variant="callout" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t("scan.pageCount", { count: pageCount })}
          </AppText>
        </View>
        <Button
          label={chosenIndexes.length > 0 ? t("scan.chooser.clear") : selectLabel}
          variant="secondary"
          isCompact
          onPress={() => setChosenIndexes(chosenIndexes.length > 0 ? [] : firstIndexes)}
        />
      </View>
      {isOverLimit && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          text={t("scan.chooser.limit", { count: maxCount })}
          detail={
            maxCount < MAX_PAGE_COUNT
              ? t("scan.problems.pageLimit.text", { maxPageCount: MAX_PAGE_COUNT })
              : undefined
          }
        />
      )}
    </View>
  );

  return (
    <ScanLayout
      title={t("scan.chooser.title")}
      footer={
        <Button
          label={t("scan.chooser.add", { count: chosenIndexes.length })}
          isDisabled={chosenIndexes.length === 0}
          onPress={() => submit(chosenIndexes)}
          style={layoutStyles.fill}
        />
      }
    >
      <FlatList
        data={pageIndexes}
        numColumns={COLUMN_COUNT}
        initialNumToRender={5}
        windowSize={3}
        keyExtractor={String}
        ListHeaderComponent={summary}
        contentContainerStyle={layoutStyles.column}
        renderItem={({ item: pageIndex }) => (
          <PdfPageOption
            pdfUri={file.uri}
            pageIndex={pageIndex}
            isChecked={chosenIndexes.includes(pageIndex)}
            isDisabled={chosenIndexes.length >= maxCount && !chosenIndexes.includes(pageIndex)}
            onToggle={togglePage}
          />
        )}
      />
    </ScanLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  fileRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
