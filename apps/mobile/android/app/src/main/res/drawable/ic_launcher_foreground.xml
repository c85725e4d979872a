<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M8 2h8M5.5 5.2h13M7 8.5h10a4 4 0 0 1 4 4v2.5a4 4 0 0 1-4 4h-5l-4.5 3.2V19H7a4 4 0 0 1-4-4v-2.5a4 4 0 0 1 4-4ZM9 13.75h6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.7" />
    </group>
</vector>
