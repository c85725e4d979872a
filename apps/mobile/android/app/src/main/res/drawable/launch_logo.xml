<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="24" android:translateY="24">
        <path
            android:pathData="M8 2h8M5.5 5.2h13M7 8.5h10a4 4 0 0 1 4 4v2.5a4 4 0 0 1-4 4h-5l-4.5 3.2V19H7a4 4 0 0 1-4-4v-2.5a4 4 0 0 1 4-4ZM9 13.75h6"
            android:strokeColor="@color/primary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.7" />
    </group>
</vector>
