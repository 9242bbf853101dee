<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- react-native-blob-util declares it. A release has no network access. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
