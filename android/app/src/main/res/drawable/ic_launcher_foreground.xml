<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.5"
        android:scaleY="0.5"
        android:translateX="29"
        android:translateY="29">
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
