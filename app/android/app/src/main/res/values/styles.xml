<resources>
    <!-- Light, because the system's pickers open over the app's light forms. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/night</item>
        <item name="colorAccent">@color/action</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/night</item>
        <item name="android:statusBarColor">@color/night</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
