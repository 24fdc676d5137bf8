<?xml version="1.0" encoding="utf-8"?>
<!-- The silhouette of src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M168 512L204 228C248 396 312 480 424 512C312 544 248 628 204 796Z M488 512L514 284C544 416 586 486 660 512C586 538 544 608 514 740Z M724 512L744 340C766 440 800 492 856 512C800 532 766 584 744 684Z"
        android:strokeWidth="40"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round" />
</vector>
