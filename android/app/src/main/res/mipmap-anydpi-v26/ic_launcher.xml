<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <!-- Themed icons use only the alpha channel, in which the check mark is a hole. -->
    <monochrome android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>
