<?xml version="1.0" encoding="utf-8"?>
<gradient xmlns:android="http://schemas.android.com/apk/res/android"
    android:centerX="512"
    android:centerY="512"
    android:endColor="#00656FF8"
    android:gradientRadius="372"
    android:startColor="#4D656FF8"
    android:type="radial" />
