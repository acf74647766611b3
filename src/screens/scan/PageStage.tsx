import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import type { Size } from "@/domain/scan/geometry";
import { editPage } from "@/hooks/scan-store";
import type { ScanPage } from "@/lib/scan/scan-page";

import { PAGE_INSET, PageCanvas } from "./PageCanvas";
import { PagePreview } from "./PagePreview";
import { usePageImage } from "./use-page-image";

type PageStageProps = { page: ScanPage; isCropping: boolean };

/** Fills its parent with the selected page. Its thumbnail shows until the page is decoded. */
export function PageStage({ page, isCropping }: PageStageProps): ReactNode {
  const { t } = useTranslation();
  const image = usePageImage(page.uri);
  const [bounds, setBounds] = useState<Size | null>(null);

  if (image === "unreadable") {
    return (
      <EmptyState icon="alert-circle-outline" tone="warning" title={t("scan.pageUnreadable")} />
    );
  }
  return (
    <View
      testID="page-stage"
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      {image === "loading" || bounds === null ? (
        <PagePreview uri={page.thumbnail.uri} style={styles.placeholder} />
      ) : (
        <PageCanvas
          image={image}
          edits={page.edits}
          bounds={bounds}
          isCropping={isCropping}
          onCropChange={(crop) => editPage(page.id, { crop })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ placeholder: { flex: 1, margin: PAGE_INSET } });
