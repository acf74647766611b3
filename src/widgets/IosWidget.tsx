import { Button, HStack, Image, Link, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityHidden,
  accessibilityLabel,
  background,
  buttonStyle,
  containerBackground,
  contentShape,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  privacySensitive,
  redacted,
  shapes,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";

import type { IosWidgetProps } from "./ios-timeline";
import type { CaptureButton, WidgetRow } from "./widget-content";

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use its
 * arguments and the names of @expo/ui, but no other import, no spread and no array destructuring,
 * which compile to imported helpers. WidgetKit passes empty props for its placeholder.
 */
export function IosWidget(
  props: IosWidgetProps | Record<string, never>,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  if (props.rows === undefined) {
    return (
      <Image
        systemName="leaf.fill"
        modifiers={[redacted(), containerBackground("clear", "widget")]}
      />
    );
  }

  const VISIBLE_ROW_COUNT = 3;
  // A finite value, because props cross to Swift as numbers.
  const FILL = 10_000;
  const ICONS = { speak: "mic", scan: "viewfinder", type: "plus" } as const;

  const { completions, dayStart } = props;
  const colors = props.colors[environment.colorScheme ?? "light"];
  const isSmall = environment.widgetFamily === "systemSmall";
  // On the lock screen and on a tinted home screen, the system keeps only each colour's opacity.
  const isFullColor = (environment.widgetRenderingMode ?? "fullColor") === "fullColor";
  const openRows = props.rows.filter((row) => completions[row.taskId] === undefined);
  const visibleRows = openRows.slice(0, VISIBLE_ROW_COUNT);
  const doneCount =
    props.doneCount + Object.values(completions).filter((instant) => instant >= dayStart).length;
  const totalCount = doneCount + props.openCount - (props.rows.length - openRows.length);

  // The extension merges what onPress returns into the props.
  const renderCheckbox = (row: WidgetRow, label: ReactElement): ReactElement => (
    <Button
      target={row.taskId}
      onPress={() => ({
        completions: Object.assign({}, completions, { [row.taskId]: new Date().toISOString() }),
      })}
      modifiers={[buttonStyle("plain"), accessibilityLabel(row.checkboxLabel), privacySensitive()]}
    >
      {label}
    </Button>
  );

  const renderLockScreenRow = (row: WidgetRow): ReactElement => (
    <HStack key={row.taskId} spacing={0} modifiers={[frame({ maxHeight: 24 })]}>
      {renderCheckbox(
        row,
        <Image
          systemName="circle"
          size={14}
          modifiers={[padding({ trailing: 6, vertical: 1 }), contentShape(shapes.rectangle())]}
        />,
      )}
      <Text modifiers={[font({ size: 13, weight: "medium" }), lineLimit(1), privacySensitive()]}>
        {row.summary}
      </Text>
    </HStack>
  );

  if (environment.widgetFamily === "accessoryRectangular") {
    return (
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={[
          frame({ maxWidth: FILL, maxHeight: FILL, alignment: "leading" }),
          containerBackground("clear", "widget"),
          widgetURL(props.appUrl),
        ]}
      >
        {visibleRows.length > 0 ? (
          visibleRows.map(renderLockScreenRow)
        ) : (
          <Text modifiers={[font({ size: 14, weight: "medium" }), lineLimit(3)]}>
            {props.emptyText}
          </Text>
        )}
      </VStack>
    );
  }

  const renderCaptureButton = (button: CaptureButton): ReactElement => {
    const isMain = button.tab === "type" && isFullColor;
    const fillColor = isMain ? colors.primary : colors.primaryContainer;
    return (
      <Link
        key={button.tab}
        destination={button.url}
        modifiers={[accessibilityLabel(button.label)]}
      >
        <Image
          systemName={ICONS[button.tab]}
          size={14}
          color={isMain ? colors.onPrimary : colors.primary}
          modifiers={[
            frame({ width: 30, height: 30 }),
            background(isFullColor ? fillColor : "#FFFFFF33", shapes.circle()),
            frame({ width: isSmall ? 38 : 44, height: 36 }),
            contentShape(shapes.rectangle()),
          ]}
        />
      </Link>
    );
  };

  const renderRow = (row: WidgetRow): ReactElement => {
    const title = (
      <Text
        modifiers={[
          font({ textStyle: isSmall ? "footnote" : "subheadline", weight: "medium" }),
          foregroundStyle(colors.textPrimary),
          lineLimit(1),
          privacySensitive(),
        ]}
      >
        {row.title}
      </Text>
    );
    const detail = (
      <Text
        modifiers={[
          font({ textStyle: isSmall ? "caption2" : "footnote" }),
          foregroundStyle(colors[row.detailColor]),
          monospacedDigit(),
          lineLimit(1),
          layoutPriority(1),
        ]}
      >
        {row.detail}
      </Text>
    );
    return (
      <HStack key={row.taskId} spacing={0} modifiers={[frame({ maxHeight: 36 })]}>
        {renderCheckbox(
          row,
          <Image
            systemName="circle"
            color={colors[row.checkboxColor]}
            modifiers={[
              font({ size: 20, weight: "light" }),
              padding({ leading: 14, trailing: 8 }),
              frame({ maxHeight: FILL }),
              contentShape(shapes.rectangle()),
            ]}
          />,
        )}
        <Link destination={row.url} modifiers={[padding({ trailing: isSmall ? 10 : 16 })]}>
          {isSmall ? (
            <VStack alignment="leading" spacing={0}>
              {title}
              {detail}
            </VStack>
          ) : (
            <HStack spacing={8}>
              {title}
              <Spacer minLength={0} />
              {detail}
            </HStack>
          )}
        </Link>
      </HStack>
    );
  };

  const secondaryText = [font({ textStyle: "footnote" }), foregroundStyle(colors.textSecondary)];
  const progressText = props.progressTemplate
    .replace("{done}", String(doneCount))
    .replace("{total}", String(totalCount));

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        padding({ top: 8, bottom: 6 }),
        frame({ maxWidth: FILL, maxHeight: FILL, alignment: "topLeading" }),
        // A widget cannot grow or scroll, and three rows fit up to this size.
        dynamicTypeSize({ max: isSmall ? "xLarge" : "xxxLarge" }),
        containerBackground(colors.surface, "widget"),
        widgetURL(props.appUrl),
      ]}
    >
      <HStack spacing={0} modifiers={[padding({ leading: 16, trailing: 7 })]}>
        <Text
          modifiers={[
            font({ textStyle: "subheadline", weight: "semibold" }),
            foregroundStyle(colors.textPrimary),
            lineLimit(1),
            minimumScaleFactor(0.8),
            layoutPriority(1),
          ]}
        >
          {props.heading}
        </Text>
        {isSmall || totalCount === 0
          ? []
          : [
              <Text
                key="progress"
                modifiers={secondaryText.concat(lineLimit(1), padding({ leading: 6 }))}
              >
                {progressText}
              </Text>,
            ]}
        <Spacer minLength={0} />
        {props.captureButtons.slice(isSmall ? -1 : 0).map(renderCaptureButton)}
      </HStack>
      {visibleRows.length > 0 ? (
        visibleRows.map(renderRow)
      ) : (
        <VStack
          alignment="leading"
          spacing={0}
          modifiers={[padding({ horizontal: 16, bottom: 8 })]}
        >
          <Spacer minLength={0} />
          <Image
            systemName="leaf.fill"
            size={26}
            color={colors.primary}
            modifiers={[accessibilityHidden()]}
          />
          <Spacer minLength={0} />
          <Text modifiers={secondaryText.concat(lineLimit(3))}>{props.emptyText}</Text>
        </VStack>
      )}
    </VStack>
  );
}
