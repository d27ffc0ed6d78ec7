<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#14091A" />
    <title>Private Group Chat</title>
    <link rel="icon" href="./assets/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./web/page.css" />
  </head>
  <body>
    <noscript>Private Group Chat needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./web/main.ts"></script>
  </body>
</html>
