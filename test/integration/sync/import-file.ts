import { importRows } from "@/lib/import/import-rows";
import { previewFile } from "@/lib/import/preview-file";

import { deleteTask, getTitles, syncDevices, type Device } from "./sync-devices";

const FILE = "TYPE,CONTENT,PRIORITY,DATE\ntask,Call plumber,4,tomorrow\ntask,Draft quote,4,";
export const ALL_TITLES = ["Call plumber", "Draft quote"];

export async function previewRows(device: Device) {
  const preview = await previewFile(device.tasks, FILE, { now: device.services.getNow() });
  return "rows" in preview ? preview.rows : [];
}

export async function importFile(device: Device) {
  return importRows(device, await previewRows(device));
}

export async function deleteAllTasks(device: Device) {
  for (const { id } of device.tasks.getSnapshot()) await deleteTask(device, id);
}

/** Syncs both devices, checks that they agree, and returns their titles. */
export async function getConvergedTitles(first: Device, second: Device) {
  await syncDevices(second, first, second);
  const titles = getTitles(first.tasks.getSnapshot());
  expect(getTitles(second.tasks.getSnapshot())).toEqual(titles);
  return titles;
}
