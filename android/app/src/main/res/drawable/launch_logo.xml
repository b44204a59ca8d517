<!-- The 80dp AppLogo, centred on the 288dp canvas of a system splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="@color/primary"
        android:pathData="M124,104 h40 a20,20 0 0 1 20,20 v40 a20,20 0 0 1 -20,20 h-40 a20,20 0 0 1 -20,-20 v-40 a20,20 0 0 1 20,-20 z" />
    <group
        android:scaleX="1.8333"
        android:scaleY="1.8333"
        android:translateX="122"
        android:translateY="122">
        <path
            android:pathData="@string/leaf_path"
            android:strokeColor="@color/onPrimary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
