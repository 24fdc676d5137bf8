<?xml version="1.0" encoding="utf-8"?>
<!-- The background group of src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <path
        android:fillColor="@color/icon_background"
        android:pathData="M0 0H1024V1024H0Z" />
    <path
        android:fillColor="@color/icon_glow"
        android:pathData="M0 0H1024V1024H0Z" />
</vector>
