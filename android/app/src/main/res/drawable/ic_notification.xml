<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group
        android:translateX="-10"
        android:translateY="-8">
        <path
            android:pathData="M24,78V44C24,30 36,20 48,14C60,20 72,30 72,44V78ZM40,20V78M56,20V78M24,46H72M24,62H72"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
