<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:pathData="M0,0H108V108H0Z" android:fillColor="@color/blue"/>
  <path android:pathData="M6,0V108M0,6H108M18,0V108M0,18H108M30,0V108M0,30H108M42,0V108M0,42H108M54,0V108M0,54H108M66,0V108M0,66H108M78,0V108M0,78H108M90,0V108M0,90H108M102,0V108M0,102H108" android:strokeColor="#FFFFFF" android:strokeAlpha="0.2" android:strokeWidth="0.7"/>
</vector>
