import { Canvas, createPicture, Group, Picture, type SkImage } from "@shopify/react-native-skia";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { FULL_CROP, type CornerIndex } from "@/domain/scan/crop";
import { fitSize, type Quad, type Size } from "@/domain/scan/geometry";
import { getEditedSize, type PageEdits } from "@/domain/scan/page-edits";
import { useServices } from "@/hooks/use-runtime";
import { useColors } from "@/hooks/use-theme";
import { drawPage, getImageSize } from "@/imaging/draw-page";
import { sizes } from "@/theme";

import { CropHandle } from "./CropHandle";
import { CropOverlay } from "./CropOverlay";

const CORNER_INDEXES = [0, 1, 2, 3] as const;

/** Room around the page for the handles, which Android cannot touch outside their parent. */
export const PAGE_INSET = sizes.touchTarget / 2;

type PageCanvasProps = {
  image: SkImage;
  edits: PageEdits;
  bounds: Size;
  /** Shows the whole image with the corner handles, in place of the corrected page. */
  isCropping: boolean;
  onCropChange: (crop: Quad) => void;
};

/** The live edit. A change records a few drawing commands, and neither decodes nor encodes. */
export function PageCanvas({
  image,
  edits,
  bounds,
  isCropping,
  onCropChange,
}: PageCanvasProps): ReactNode {
  const colors = useColors();
  const { playHaptic } = useServices();
  const [draggedCornerIndex, setDraggedCornerIndex] = useState<CornerIndex | null>(null);
  const liveCrop = useSharedValue(edits.crop);
  useEffect(() => liveCrop.set(edits.crop), [liveCrop, edits.crop]);

  const shownEdits = isCropping ? { ...edits, crop: FULL_CROP } : edits;
  const pageSize = fitSize(getEditedSize(shownEdits, getImageSize(image)), {
    width: bounds.width - 2 * PAGE_INSET,
    height: bounds.height - 2 * PAGE_INSET,
  });
  const picture = createPicture(
    (canvas) => drawPage(canvas, image, shownEdits, pageSize),
    pageSize,
  );
  const left = (bounds.width - pageSize.width) / 2;
  const top = (bounds.height - pageSize.height) / 2;

  const startDrag = (cornerIndex: CornerIndex): void => {
    playHaptic("selection");
    setDraggedCornerIndex(cornerIndex);
  };
  const commitCrop = (crop: Quad): void => {
    setDraggedCornerIndex(null);
    onCropChange(crop);
  };

  return (
    <>
      <Canvas style={StyleSheet.absoluteFill}>
        <Group transform={[{ translateX: left }, { translateY: top }]}>
          <Picture picture={picture} />
          {isCropping && (
            <CropOverlay
              picture={picture}
              liveCrop={liveCrop}
              pageSize={pageSize}
              draggedCornerIndex={draggedCornerIndex}
              colors={colors}
            />
          )}
        </Group>
      </Canvas>
      {isCropping && (
        <View style={[StyleSheet.absoluteFill, { left: left - PAGE_INSET, top: top - PAGE_INSET }]}>
          {CORNER_INDEXES.map((cornerIndex) => (
            <CropHandle
              key={cornerIndex}
              cornerIndex={cornerIndex}
              liveCrop={liveCrop}
              pageSize={pageSize}
              onDragStart={startDrag}
              onCommit={commitCrop}
            />
          ))}
        </View>
      )}
    </>
  );
}
