<!-- Generated from assets/icon.svg by npm run generate:icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path
            android:pathData="M41.5 36H67.5M41.5 46H67.5M47 36C55.5 36 60 40 60 46C60 52.5 55 56.5 47 56.5H43.5L60.5 73"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
    </group>
</vector>
