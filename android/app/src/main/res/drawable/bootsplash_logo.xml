<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="1.12"
        android:scaleY="1.12"
        android:translateX="88"
        android:translateY="88">
        <path
            android:pathData="M59.31,8.02 A43,43 0 0 1 87.05,28.18"
            android:strokeColor="#ff9134"
            android:strokeLineCap="round"
            android:strokeWidth="14" />
        <path
            android:pathData="M92.80,45.88 A43,43 0 0 1 82.21,78.49"
            android:strokeColor="#5bc8ff"
            android:strokeLineCap="round"
            android:strokeWidth="14" />
        <path
            android:pathData="M67.15,89.43 A43,43 0 0 1 32.85,89.43"
            android:strokeColor="#b28bc9"
            android:strokeLineCap="round"
            android:strokeWidth="14" />
        <path
            android:pathData="M17.79,78.49 A43,43 0 0 1 7.20,45.88"
            android:strokeColor="#ff4a74"
            android:strokeLineCap="round"
            android:strokeWidth="14" />
        <path
            android:pathData="M12.95,28.18 A43,43 0 0 1 40.69,8.02"
            android:strokeColor="#0de7aa"
            android:strokeLineCap="round"
            android:strokeWidth="14" />
    </group>
</vector>
