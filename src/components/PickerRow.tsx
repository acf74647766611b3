import type { ReactNode } from "react";

import { useServices } from "@/hooks/use-runtime";
import type { DateTimePickerProps } from "@/lib/services/date-time-picker";

import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

type PickerRowProps = DateTimePickerProps & { mode: "day" | "time"; icon: IconName };

/** A row with the system's compact date or time control. */
export function PickerRow({ icon, ...pickerProps }: PickerRowProps): ReactNode {
  const { DateTimePicker } = useServices();
  return (
    <ListRow
      icon={icon}
      label={pickerProps.label}
      accessory={<DateTimePicker {...pickerProps} />}
    />
  );
}
