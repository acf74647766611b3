import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { getSyncProblem, SYNC_PROBLEM_MARKS } from "@/components/TaskMarks";
import { useTasks } from "@/hooks/use-tasks";

// The list is not virtualized. Further tasks move up as these are resolved.
const MAX_ROW_COUNT = 20;

/** Links to the tasks with a conflict or a refusal. */
export function AttentionSection(): ReactNode {
  const { t } = useTranslation();
  const rows = useTasks().flatMap((task) => {
    const problem = task.deletedAt === null ? getSyncProblem(task) : null;
    return problem === null ? [] : [{ task, ...SYNC_PROBLEM_MARKS[problem] }];
  });
  if (rows.length === 0) return null;

  return (
    <Section title={t("sync.attention")}>
      {rows.slice(0, MAX_ROW_COUNT).map(({ task, icon, color, labelKey }) => (
        <ListRow
          key={task.id}
          icon={icon}
          iconColor={color}
          label={task.title}
          detail={t(labelKey)}
          isLink
          onPress={() => router.push(`/task/${task.id}`)}
        />
      ))}
    </Section>
  );
}
