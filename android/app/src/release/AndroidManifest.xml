<manifest
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <!-- Keeps the release offline even if a dependency's manifest requests network access. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
