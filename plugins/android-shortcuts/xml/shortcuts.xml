<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android" xmlns:app="http://schemas.android.com/apk/res-auto">
  <shortcut android:shortcutId="type" android:icon="@drawable/shortcut_type" android:shortcutShortLabel="@string/shortcut_type" android:shortcutLongLabel="@string/shortcut_type_long">
    <intent android:action="android.intent.action.VIEW" android:data="APP_SCHEME://capture?tab=type" android:targetPackage="APP_PACKAGE" android:targetClass="APP_PACKAGE.MainActivity" />
  </shortcut>
  <shortcut android:shortcutId="speak" android:icon="@drawable/shortcut_speak" android:shortcutShortLabel="@string/shortcut_speak" android:shortcutLongLabel="@string/shortcut_speak_long">
    <intent android:action="android.intent.action.VIEW" android:data="APP_SCHEME://capture?tab=speak" android:targetPackage="APP_PACKAGE" android:targetClass="APP_PACKAGE.MainActivity" />
  </shortcut>
  <shortcut android:shortcutId="scan" android:icon="@drawable/shortcut_scan" android:shortcutShortLabel="@string/shortcut_scan" android:shortcutLongLabel="@string/shortcut_scan_long">
    <intent android:action="android.intent.action.VIEW" android:data="APP_SCHEME://capture?tab=scan" android:targetPackage="APP_PACKAGE" android:targetClass="APP_PACKAGE.MainActivity" />
  </shortcut>

  <capability android:name="actions.intent.CREATE_THING">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="APP_PACKAGE" android:targetClass="APP_PACKAGE.MainActivity">
      <url-template android:value="APP_SCHEME://assistant/add{?title}" />
      <parameter android:name="thing.name" android:key="title" />
    </intent>
  </capability>

  <capability android:name="custom.actions.intent.ADD_TASK" app:queryPatterns="@array/add_task_queries">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="APP_PACKAGE" android:targetClass="APP_PACKAGE.MainActivity">
      <url-template android:value="APP_SCHEME://assistant/add{?title}" />
      <parameter android:name="title" android:key="title" android:mimeType="https://schema.org/Text" />
    </intent>
  </capability>

  <capability android:name="custom.actions.intent.SCHEDULE_TASK" app:queryPatterns="@array/schedule_task_queries">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="APP_PACKAGE" android:targetClass="APP_PACKAGE.MainActivity">
      <url-template android:value="APP_SCHEME://assistant/schedule{?title}" />
      <parameter android:name="title" android:key="title" android:mimeType="https://schema.org/Text" />
    </intent>
  </capability>
</shortcuts>
