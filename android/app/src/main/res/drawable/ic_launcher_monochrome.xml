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
            android:pathData="M59.31,8.02 A43,43 0 0 1 87.05,28.18 M92.80,45.88 A43,43 0 0 1 82.21,78.49 M67.15,89.43 A43,43 0 0 1 32.85,89.43 M17.79,78.49 A43,43 0 0 1 7.20,45.88 M12.95,28.18 A43,43 0 0 1 40.69,8.02"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="14" />
    </group>
</vector>
