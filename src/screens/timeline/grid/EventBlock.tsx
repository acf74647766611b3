import { memo, type ReactNode } from "react";

import { useEventDescription, type EventProps } from "../use-event-description";
import type { BlockFrame } from "./block-frame";
import { MutedBlock } from "./MutedBlock";

export const EventBlock = memo(function EventBlock({
  event,
  calendars,
  ...frame
}: EventProps & BlockFrame): ReactNode {
  const { showDetails, ...texts } = useEventDescription({ event, calendars });
  return <MutedBlock {...texts} frame={frame} onPress={showDetails} />;
});
