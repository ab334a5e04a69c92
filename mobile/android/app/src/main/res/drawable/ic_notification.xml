<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of assets/logo.svg. Android uses only the alpha channel of a status bar icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group
        android:translateX="-10"
        android:translateY="-10">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M33,36a11,11 0 1,0 22,0a11,11 0 1,0 -22,0" />
        <path
            android:pathData="M44 15v4M29 21l3 3M59 21l-3 3M23 36h4M61 36h4M17 62h54M44 53v9M26 62v10M62 62v10"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
