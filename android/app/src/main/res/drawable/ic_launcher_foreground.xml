<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Fits the 96-unit mark of assets/logo.svg into the 66 dp safe zone. -->
    <group
        android:scaleX="0.72"
        android:scaleY="0.72"
        android:translateX="19.44"
        android:translateY="19.44">
        <path
            android:pathData="M24,78V44C24,30 36,20 48,14C60,20 72,30 72,44V78Z"
            android:strokeColor="#5F9EA0"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M40,20V78M56,20V78M24,46H72M24,62H72"
            android:strokeColor="#5F9EA0"
            android:strokeLineCap="round"
            android:strokeWidth="2.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M50.5,38a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0M34.5,54a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0M50.5,70a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0" />
    </group>
</vector>
