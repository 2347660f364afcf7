<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:pathData="M36,52a17,17 0 1,0 34,0a17,17 0 1,0 -34,0M44,38V66" android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round"/>
  <path android:pathData="M54,59L62,72H73" android:strokeColor="#F3FFBD" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round"/>
</vector>
