<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Cursors, selection handles and the date dialog. -->
        <item name="colorAccent">@color/link</item>
        <item name="android:windowBackground">@color/page</item>
        <!-- React Native's fix for a crash in the stock text field background. -->
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
