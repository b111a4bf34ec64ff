<!-- The status bar uses only the alpha channel, so the wrench is a hole in the slip. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="704"
    android:viewportHeight="704">
    <group android:translateX="-160" android:translateY="-160">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M336,196H620L744,320V828L666.7,772L589.3,828L512,772L434.7,828L357.3,772L280,828V252A56,56 0 0 1 336,196ZM650,444A148,148 0 1 0 650,588H486L444,516L486,444Z" />
    </group>
</vector>
