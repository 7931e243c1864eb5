<!-- Generated from assets/logo.svg by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group
        android:pivotX="24"
        android:pivotY="26"
        android:scaleX="0.42"
        android:scaleY="0.42"
        android:translateY="-1.25">
        <path
            android:pathData="M10.7 26a13.3 13.3 0 1 0 26.6 0a13.3 13.3 0 1 0 -26.6 0M24 12.7V6M12.5 32.65L6.7 36M35.5 32.65L41.3 36M18.2 26.4l4 4l8 -8.4"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3.8"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
