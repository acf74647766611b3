import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";

type PagePreviewProps = Pick<ImageProps, "contentFit" | "style"> & { uri: string };

/** Decorative: the control around it carries the label. */
export function PagePreview({ uri, contentFit = "contain", style }: PagePreviewProps): ReactNode {
  // A cached copy would outlive the purge.
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="none"
      contentFit={contentFit}
      draggable={false}
      style={style}
    />
  );
}
