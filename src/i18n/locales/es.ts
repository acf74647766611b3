import assistant from "./es/assistant.json";
import billing from "./es/billing.json";
import calendar from "./es/calendar.json";
import capture from "./es/capture.json";
import common from "./es/common.json";
import data from "./es/data.json";
import findTime from "./es/findTime.json";
import privacy from "./es/privacy.json";
import reminders from "./es/reminders.json";
import repeat from "./es/repeat.json";
import reshuffle from "./es/reshuffle.json";
import review from "./es/review.json";
import scan from "./es/scan.json";
import settings from "./es/settings.json";
import sync from "./es/sync.json";
import task from "./es/task.json";
import taskDetail from "./es/taskDetail.json";
import taskList from "./es/taskList.json";
import timeline from "./es/timeline.json";
import voice from "./es/voice.json";
import widgets from "./es/widgets.json";

export const es = {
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
