import assistant from "./fr/assistant.json";
import billing from "./fr/billing.json";
import calendar from "./fr/calendar.json";
import capture from "./fr/capture.json";
import common from "./fr/common.json";
import data from "./fr/data.json";
import findTime from "./fr/findTime.json";
import privacy from "./fr/privacy.json";
import reminders from "./fr/reminders.json";
import repeat from "./fr/repeat.json";
import reshuffle from "./fr/reshuffle.json";
import review from "./fr/review.json";
import scan from "./fr/scan.json";
import settings from "./fr/settings.json";
import sync from "./fr/sync.json";
import task from "./fr/task.json";
import taskDetail from "./fr/taskDetail.json";
import taskList from "./fr/taskList.json";
import timeline from "./fr/timeline.json";
import voice from "./fr/voice.json";
import widgets from "./fr/widgets.json";

export const fr = {
  assistant,
  billing,
  calendar,
  capture,
  common,
  data,
  findTime,
  privacy,
  reminders,
  repeat,
  reshuffle,
  review,
  scan,
  settings,
  sync,
  task,
  taskDetail,
  taskList,
  timeline,
  voice,
  widgets,
};
