<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="50"
    android:viewportHeight="50">
    <group android:translateX="7" android:translateY="7">
        <path
            android:fillColor="@color/accent"
            android:pathData="M11,10.5h14v9.5l-7,6.8 -7,-6.8z"
            android:strokeColor="@color/accent"
            android:strokeLineJoin="round"
            android:strokeWidth="2.5" />
    </group>
</vector>
