<?xml version="1.0" encoding="utf-8"?>
<gradient xmlns:android="http://schemas.android.com/apk/res/android"
    android:endColor="#FFBF5AF2"
    android:endX="660"
    android:endY="0"
    android:startColor="#FF0A84FF"
    android:startX="220"
    android:startY="0"
    android:type="linear" />
