import assistant from "./en/assistant.json";
import billing from "./en/billing.json";
import calendar from "./en/calendar.json";
import capture from "./en/capture.json";
import common from "./en/common.json";
import data from "./en/data.json";
import findTime from "./en/findTime.json";
import privacy from "./en/privacy.json";
import reminders from "./en/reminders.json";
import repeat from "./en/repeat.json";
import reshuffle from "./en/reshuffle.json";
import review from "./en/review.json";
import scan from "./en/scan.json";
import settings from "./en/settings.json";
import sync from "./en/sync.json";
import task from "./en/task.json";
import taskDetail from "./en/taskDetail.json";
import taskList from "./en/taskList.json";
import timeline from "./en/timeline.json";
import voice from "./en/voice.json";
import widgets from "./en/widgets.json";

export const en = {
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
