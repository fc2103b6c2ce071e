<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path
        android:strokeColor="#ffffff"
        android:strokeWidth="2"
        android:pathData="M3,3h7v7h-7z M3,14h7v7h-7z M14,14h7v7h-7z" />
    <path android:fillColor="#ffffff" android:pathData="M13,2h9v9h-9z" />
</vector>
