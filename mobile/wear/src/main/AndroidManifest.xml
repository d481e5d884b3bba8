<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-feature android:name="android.hardware.type.watch" />

  <application
    android:allowBackup="false"
    android:icon="@drawable/app_icon"
    android:label="Farhop"
    android:theme="@android:style/Theme.DeviceDefault">
    <meta-data android:name="com.google.android.wearable.standalone" android:value="false" />

    <service
      android:name=".EsimTileService"
      android:description="@string/tile_description"
      android:exported="true"
      android:icon="@drawable/app_icon"
      android:label="Farhop"
      android:permission="com.google.android.wearable.permission.BIND_TILE_PROVIDER">
      <intent-filter>
        <action android:name="androidx.wear.tiles.action.BIND_TILE_PROVIDER" />
      </intent-filter>
      <meta-data android:name="androidx.wear.tiles.PREVIEW" android:resource="@drawable/tile_preview" />
    </service>

    <service android:name=".PayloadListenerService" android:exported="true">
      <intent-filter>
        <action android:name="com.google.android.gms.wearable.DATA_CHANGED" />
        <data android:scheme="wear" android:host="*" android:path="/farhop/esim" />
      </intent-filter>
    </service>
  </application>
</manifest>
