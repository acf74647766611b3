// The library calls these components as plain functions, where React Compiler's hooks would throw.
"use no memo";

import type { ReactElement } from "react";
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type WidgetRepresentation,
} from "react-native-android-widget";

import { darkColors, lightColors, radius, sizes, spacing, type Colors } from "@/theme";

import { buildIconSvg } from "./android-icons";
import {
  buildWidgetContent,
  type CaptureButton,
  type WidgetRow,
  type WidgetTranslator,
} from "./widget-content";
import { COMPLETE_ACTION } from "./widget-names";
import type { WidgetEntry } from "./widget-timeline";

const VISIBLE_ROW_COUNT = 3;
const MAX_ROW_HEIGHT = 64;
const MIN_HEIGHT_FOR_TWO_LINES = 36;
const MIN_WIDTH_FOR_ALL_BUTTONS = 240;
const MIN_WIDTH_FOR_PROGRESS = 300;

type WidgetSize = { width: number; height: number };

/** The header and the three rows share the height equally. */
type Layout = { colors: Colors; rowHeight: number; isNarrow: boolean };

type LabelProps = { text: string; size: number; color: `#${string}`; isStrong?: boolean };

function Label({
  layout,
  text,
  size,
  color,
  isStrong,
}: LabelProps & { layout: Layout }): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      // The widget cannot scroll, so large text applies only where a row has room for it.
      allowFontScaling={layout.rowHeight >= sizes.touchTarget && !layout.isNarrow}
      style={{ color, fontSize: size, fontWeight: isStrong ? "500" : "400" }}
    />
  );
}

function CaptureLink({ button, layout }: { button: CaptureButton; layout: Layout }): ReactElement {
  const { colors, rowHeight } = layout;
  const isMain = button.tab === "type";
  const discSize = Math.min(34, rowHeight - 2);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: button.url }}
      accessibilityLabel={button.label}
      style={{ ...CENTERED, width: sizes.touchTarget, height: rowHeight }}
    >
      <FlexWidget
        style={{
          ...CENTERED,
          width: discSize,
          height: discSize,
          borderRadius: discSize / 2,
          backgroundColor: isMain ? colors.primary : colors.primaryContainer,
        }}
      >
        <SvgWidget
          svg={buildIconSvg(button.tab, isMain ? colors.onPrimary : colors.primary)}
          style={{ width: 18, height: 18 }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function TaskLine({ row, layout }: { row: WidgetRow; layout: Layout }): ReactElement {
  const { colors, rowHeight, isNarrow } = layout;
  const isStacked = isNarrow && rowHeight >= MIN_HEIGHT_FOR_TWO_LINES;
  const title = (
    <Label
      layout={layout}
      text={row.title}
      size={isNarrow ? 13 : 15}
      color={colors.textPrimary}
      isStrong
    />
  );
  const detail = (
    <Label
      layout={layout}
      text={row.detail}
      size={isNarrow ? 11 : 13}
      color={colors[row.detailColor]}
    />
  );
  const checkboxSize = Math.min(22, rowHeight - spacing.xs);
  return (
    <FlexWidget style={{ ...ROW, height: rowHeight }}>
      <FlexWidget
        clickAction={COMPLETE_ACTION}
        clickActionData={{ taskId: row.taskId }}
        accessibilityLabel={row.checkboxLabel}
        style={{ ...CENTERED, width: 46, height: rowHeight, paddingLeft: 6 }}
      >
        <SvgWidget
          svg={buildIconSvg("checkbox", colors[row.checkboxColor])}
          style={{ width: checkboxSize, height: checkboxSize }}
        />
      </FlexWidget>
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: row.url }}
        accessibilityLabel={`${row.title}, ${row.detail}`}
        style={{
          ...ROW,
          flex: 1,
          width: 0,
          height: rowHeight,
          paddingRight: isNarrow ? spacing.sm : spacing.lg,
          flexGap: spacing.sm,
        }}
      >
        <FlexWidget style={{ flex: 1, width: 0 }}>
          {title}
          {isStacked && detail}
        </FlexWidget>
        {!isNarrow && detail}
      </FlexWidget>
    </FlexWidget>
  );
}

function EmptyMessage({ text, layout }: { text: string; layout: Layout }): ReactElement {
  const { colors, rowHeight } = layout;
  return (
    <FlexWidget
      style={{
        flex: 1,
        height: 0,
        width: "match_parent",
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.sm,
      }}
    >
      <FlexWidget style={{ flex: 1, height: 0, justifyContent: "center" }}>
        <SvgWidget
          svg={buildIconSvg("leaf", colors.primary)}
          style={{ width: Math.min(32, rowHeight), height: Math.min(32, rowHeight) }}
        />
      </FlexWidget>
      <TextWidget
        text={text}
        maxLines={2}
        truncate="END"
        allowFontScaling={rowHeight >= sizes.touchTarget}
        style={{ color: colors.textSecondary, fontSize: 13 }}
      />
    </FlexWidget>
  );
}

type AndroidWidgetProps = WidgetSize & {
  entry: WidgetEntry | null;
  translator: WidgetTranslator;
  colors: Colors;
};

function AndroidWidget({
  entry,
  translator,
  colors,
  width,
  height,
}: AndroidWidgetProps): ReactElement {
  const content = buildWidgetContent(entry, translator);
  const rowHeight = Math.min(
    MAX_ROW_HEIGHT,
    Math.floor((height - 2 * spacing.xs) / (VISIBLE_ROW_COUNT + 1)),
  );
  const layout = { colors, rowHeight, isNarrow: width < MIN_WIDTH_FOR_ALL_BUTTONS };
  const { doneCount = 0, openCount = 0 } = entry ?? {};
  const totalCount = doneCount + openCount;
  const progressText = translator.t("widgets.progress", { done: doneCount, total: totalCount });
  const rows = content.rows.slice(0, VISIBLE_ROW_COUNT);

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${content.heading}, ${rows.length > 0 ? progressText : content.emptyText}`}
      style={{
        width: "match_parent",
        height: "match_parent",
        paddingVertical: spacing.xs,
        borderRadius: radius.sheet,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget
        style={{ ...ROW, height: rowHeight, paddingLeft: spacing.lg, paddingRight: spacing.xs }}
      >
        <FlexWidget style={{ ...ROW, flex: 1, width: 0, flexGap: 6 }}>
          <Label
            layout={layout}
            text={content.heading}
            size={layout.isNarrow ? 14 : 16}
            color={colors.textPrimary}
            isStrong
          />
          {width >= MIN_WIDTH_FOR_PROGRESS && totalCount > 0 && (
            <Label layout={layout} text={progressText} size={13} color={colors.textSecondary} />
          )}
        </FlexWidget>
        {content.captureButtons.slice(layout.isNarrow ? -1 : 0).map((button) => (
          <CaptureLink key={button.tab} button={button} layout={layout} />
        ))}
      </FlexWidget>
      {rows.length > 0 ? (
        rows.map((row) => <TaskLine key={row.taskId} row={row} layout={layout} />)
      ) : (
        <EmptyMessage text={content.emptyText} layout={layout} />
      )}
    </FlexWidget>
  );
}

/** Both themes, so that the launcher can switch between them without the app. Sizes are in dp. */
export function renderAndroidWidget(
  entry: WidgetEntry | null,
  translator: WidgetTranslator,
  { width, height }: WidgetSize,
): WidgetRepresentation {
  const props = { entry, translator, width, height };
  return {
    light: <AndroidWidget {...props} colors={lightColors} />,
    dark: <AndroidWidget {...props} colors={darkColors} />,
  };
}

const CENTERED = { alignItems: "center", justifyContent: "center" } as const;
const ROW = { flexDirection: "row", alignItems: "center", width: "match_parent" } as const;
