<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="48dp" android:height="48dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#E0EDE5" android:pathData="M1,12a11,11 0,0 1,22 0a11,11 0,0 1,-22 0z" />
  <group android:pivotX="12" android:pivotY="12" android:scaleX="0.55" android:scaleY="0.55">
    <path android:strokeColor="#2A5A46" android:strokeWidth="2" android:strokeLineCap="round" android:pathData="M12,5v14M5,12h14" />
  </group>
</vector>
