<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#FFFFFF" android:pathData="M4 6h28v20H12l-8 8zM36 16h8v28l-8-7H18v-7h18z"/>
</vector>
