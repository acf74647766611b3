import { useEffect, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import { createThemedStyles } from "@/hooks/use-theme";
import { radius } from "@/theme";

import { clearDragSession, useDragController, useDragStore } from "./drag-context";

const LIFT_DELAY_MS = 300;

type DraggableProps = {
  taskId: string;
  mode: "move" | "schedule";
  /** A press that starts at least this far below the top edge resizes. */
  resizeFromY?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

function isTaskDragged(taskId: string): boolean {
  return useDragStore.getState().session?.task.id === taskId;
}

/** Lifts its task after a long press. An outline keeps its position while the preview moves. */
export function Draggable({
  taskId,
  mode,
  resizeFromY = Number.MAX_SAFE_INTEGER,
  isDisabled = false,
  style,
  children,
}: DraggableProps): ReactNode {
  const styles = useStyles();
  const { pointer, beginDrag, dropTask } = useDragController();
  const isLifted = useDragStore((state) => state.session?.task.id === taskId);

  // Sync can remove the task in the middle of a drag, and then the gesture never ends.
  useEffect(
    () => () => {
      if (isTaskDragged(taskId)) clearDragSession();
    },
    [taskId],
  );

  const gesture = Gesture.Pan()
    .withTestId(`drag-${taskId}`)
    .enabled(!isDisabled)
    .activateAfterLongPress(LIFT_DELAY_MS)
    .onStart(({ absoluteX, absoluteY, y }) => {
      pointer.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(beginDrag, taskId, y >= resizeFromY ? "resize" : mode, absoluteY);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      pointer.set({ x: absoluteX, y: absoluteY });
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted) scheduleOnRN(dropTask, pointer.get());
      else scheduleOnRN(clearDragSession);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        <View collapsable={false} style={[styles.content, isLifted && styles.hidden]}>
          {children}
        </View>
        {isLifted && <View style={styles.outline} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  hidden: { opacity: 0 },
  outline: {
    position: "absolute",
    inset: 0,
    borderRadius: radius.block,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
  },
}));
