export type DateTimePickerProps = {
  /** "date" is a month calendar, "day" a compact date control and "time" a clock. */
  mode: "date" | "day" | "time";
  label: string;
  value: Date;
  onChange: (value: Date) => void;
};
