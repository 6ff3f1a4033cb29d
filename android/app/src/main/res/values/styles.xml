<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="Theme.Yardkey" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/primary</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">false</item>
        <item name="android:forceDarkAllowed" tools:targetApi="q">false</item>
        <!-- AppCompat's default drawable can crash a TextInput, and the app draws its own borders. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Yardkey.Launch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/primary</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="postSplashScreenTheme">@style/Theme.Yardkey</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>
</resources>
