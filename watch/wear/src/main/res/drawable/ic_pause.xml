<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="@color/onBrand"
    android:pathData="M7,5h2v14h-2z M15,5h2v14h-2z"
    android:strokeColor="@color/onBrand"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
