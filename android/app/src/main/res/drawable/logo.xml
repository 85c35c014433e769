<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <path
        android:fillColor="@color/logo_background"
        android:pathData="M11,0h14a11,11 0,0 1,11 11v14a11,11 0,0 1,-11 11h-14a11,11 0,0 1,-11 -11v-14a11,11 0,0 1,11 -11z" />
    <path
        android:fillColor="@color/accent"
        android:pathData="M11,10.5h14v9.5l-7,6.8 -7,-6.8z"
        android:strokeColor="@color/accent"
        android:strokeLineJoin="round"
        android:strokeWidth="2.5" />
</vector>
