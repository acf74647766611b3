/** The name under which plugins/with-widgets.js registers the widget on both platforms. */
export const WIDGET_NAME = "NextTasksWidget";

/** The click action of a checkbox in the Android widget. */
export const COMPLETE_ACTION = "COMPLETE_TASK";
