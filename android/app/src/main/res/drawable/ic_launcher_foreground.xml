<!-- The 1024-unit logo fills the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group android:translateX="256" android:translateY="256">
        <path
            android:fillColor="#F2A154"
            android:pathData="M336,196H620L744,320V828L666.7,772L589.3,828L512,772L434.7,828L357.3,772L280,828V252A56,56 0 0 1 336,196Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M620,196L744,320H652A32,32 0 0 1 620,288Z" />
        <path
            android:fillColor="#10375C"
            android:pathData="M650,444A148,148 0 1 0 650,588H486L444,516L486,444Z"
            android:strokeColor="#10375C"
            android:strokeLineJoin="round"
            android:strokeWidth="14" />
    </group>
</vector>
