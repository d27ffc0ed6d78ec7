<resources>
  <string name="app_name">Private Group Chat</string>
</resources>