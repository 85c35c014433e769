<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="22"
    android:viewportHeight="22">
    <group android:translateX="-7" android:translateY="-7.6">
        <path
            android:fillColor="@android:color/white"
            android:pathData="M11,10.5h14v9.5l-7,6.8 -7,-6.8z"
            android:strokeColor="@android:color/white"
            android:strokeLineJoin="round"
            android:strokeWidth="2.5" />
    </group>
</vector>
