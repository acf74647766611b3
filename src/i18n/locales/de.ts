import assistant from "./de/assistant.json";
import billing from "./de/billing.json";
import calendar from "./de/calendar.json";
import capture from "./de/capture.json";
import common from "./de/common.json";
import data from "./de/data.json";
import findTime from "./de/findTime.json";
import privacy from "./de/privacy.json";
import reminders from "./de/reminders.json";
import repeat from "./de/repeat.json";
import reshuffle from "./de/reshuffle.json";
import review from "./de/review.json";
import scan from "./de/scan.json";
import settings from "./de/settings.json";
import sync from "./de/sync.json";
import task from "./de/task.json";
import taskDetail from "./de/taskDetail.json";
import taskList from "./de/taskList.json";
import timeline from "./de/timeline.json";
import voice from "./de/voice.json";
import widgets from "./de/widgets.json";

export const de = {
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
