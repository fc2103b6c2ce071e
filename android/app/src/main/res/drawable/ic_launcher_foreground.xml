<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path
        android:strokeColor="#f3efe8"
        android:strokeWidth="2"
        android:pathData="M34,34h17v17h-17z M34,57h17v17h-17z M57,57h17v17h-17z" />
    <path android:fillColor="#ff4a30" android:pathData="M56,33h19v19h-19z" />
</vector>
