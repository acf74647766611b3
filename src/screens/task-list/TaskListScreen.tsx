import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { FLOATING_BAR_CLEARANCE, FloatingBar } from "@/components/FloatingBar";
import { layoutStyles } from "@/components/layout-styles";
import { Screen } from "@/components/Screen";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import type { Task } from "@/domain/task/task";
import {
  filterTasks,
  insertDueGroups,
  prepareSearch,
  searchTasks,
  TASK_FILTERS,
  type DueGroup,
  type TaskFilter,
} from "@/domain/task/task-list";
import { startCapture } from "@/hooks/capture-store";
import { openSheet } from "@/hooks/sheet-store";
import { useNow, useToday } from "@/hooks/use-now";
import { useListedTasks } from "@/hooks/use-tasks";
import { spacing } from "@/theme";

import { SearchField } from "./SearchField";
import { SwipeableTask } from "./SwipeableTask";

export function TaskListScreen(): ReactNode {
  const { t } = useTranslation();
  const tasks = useListedTasks();
  const now = useNow();
  const today = useToday();
  const [filter, setFilter] = useState<TaskFilter>("open");
  const [query, setQuery] = useState("");

  const filteredTasks = useMemo(() => filterTasks(tasks, filter, now), [tasks, filter, now]);
  const matchingTasks = searchTasks(filteredTasks, query);
  const hasDueGroups = filter === "open" || filter === "scheduled";
  const items = hasDueGroups ? insertDueGroups(matchingTasks, today) : matchingTasks;

  return (
    <Screen>
      <View style={[layoutStyles.column, styles.header]}>
        <AppText role="heading" variant="title" style={styles.title}>
          {t("common.tabs.tasks")}
        </AppText>
        <SearchField
          query={query}
          onChange={setQuery}
          // While the keyboard slides in, so that the first letter is not delayed.
          onFocus={() => prepareSearch(tasks)}
        />
        <SegmentedPicker
          options={TASK_FILTERS.map((value) => ({ value, label: t(`task.status.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FlatList<Task | DueGroup>
        // Each filter starts at the top.
        key={filter}
        data={items}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <GroupHeading group={item} />
          ) : (
            <SwipeableTask listedTask={item} isMissed={filter === "missed"} />
          )
        }
        ListHeaderComponent={
          filter === "missed" && items.length > 0 ? (
            <ReshuffleOffer count={filteredTasks.length} />
          ) : null
        }
        ListEmptyComponent={<EmptyList filter={filter} isSearching={query.trim() !== ""} />}
        initialNumToRender={12}
        // Mounting rows is most of the cost of a change of filter.
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layoutStyles.column, styles.list]}
      />
      <FloatingBar onCapture={() => startCapture({})} />
    </Screen>
  );
}

function GroupHeading({ group }: { group: DueGroup }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText
      role="heading"
      variant="label"
      color={group === "overdue" ? "error" : "primary"}
      style={styles.groupHeading}
    >
      {t(`taskList.group.${group}`)}
    </AppText>
  );
}

function ReshuffleOffer({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.offer}>
      <Banner
        tone="error"
        icon="time-outline"
        text={t("reshuffle.missed", { count })}
        action={{
          label: t("reshuffle.title"),
          icon: "shuffle",
          onPress: () => openSheet({ kind: "reshuffle" }),
        }}
      />
    </View>
  );
}

function EmptyList({
  filter,
  isSearching,
}: {
  filter: TaskFilter;
  isSearching: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return isSearching ? (
    <EmptyState
      icon="search"
      title={t("taskList.noMatch.title", { filter: t(`task.status.${filter}`) })}
      message={t("taskList.noMatch.message")}
    />
  ) : (
    <EmptyState
      title={t(`taskList.empty.${filter}.title`)}
      message={t(`taskList.empty.${filter}.message`)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  offer: { paddingBottom: spacing.md },
  list: { flexGrow: 1, paddingTop: spacing.xs, paddingBottom: FLOATING_BAR_CLEARANCE },
  groupHeading: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, paddingBottom: 6 },
});
