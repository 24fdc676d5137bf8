<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Gatefold" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/page</item>
    </style>

    <style name="Theme.Gatefold.Splash" parent="Theme.SplashScreen.IconBackground">
        <item name="postSplashScreenTheme">@style/Theme.Gatefold</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenBackground">@color/page</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/icon_background</item>
    </style>
</resources>
