<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="30" android:translateY="29">
    <path android:fillColor="@color/amber" android:pathData="M4 6h28v20H12l-8 8z"/>
    <path android:fillColor="@color/cream" android:pathData="M36 16h8v28l-8-7H18v-7h18z"/>
  </group>
</vector>
