<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
  <!-- Only here, because a debug build loads its code from the development server. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
