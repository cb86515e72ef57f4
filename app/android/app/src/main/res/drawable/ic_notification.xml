<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M22.5,32 a9.5,9.5 0 1,0 19,0 a9.5,9.5 0 1,0 -19,0 z" />
    <path
        android:pathData="M18,19 a19,19 0 0,0 0,26 M46,19 a19,19 0 0,1 0,26"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
    <path
        android:pathData="M10.5,12.5 a29,29 0 0,0 0,39 M53.5,12.5 a29,29 0 0,1 0,39"
        android:strokeAlpha="0.4"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
</vector>
