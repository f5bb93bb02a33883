<resources>
  <style name="Theme.Ambleline.Splash" parent="Theme.SplashScreen">
    <item name="windowSplashScreenBackground">@android:color/black</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/splash_logo</item>
    <item name="postSplashScreenTheme">@android:style/Theme.DeviceDefault</item>
  </style>
</resources>
