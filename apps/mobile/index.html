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
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="Group Chat" />
    <meta name="format-detection" content="telephone=no" />
    <title>Private Group Chat</title>
    <link rel="icon" href="./assets/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
  </head>
  <body>
    <noscript>Private Group Chat needs JavaScript.</noscript>
    <div id="root">
      <div id="splash" role="status">
        <svg width="64" height="64" viewBox="4 5 40 40" aria-hidden="true">
          <path style="fill: var(--accent)" d="M4 6h28v20H12l-8 8z" />
          <path fill="currentColor" d="M36 16h8v28l-8-7H18v-7h18z" />
        </svg>
        Private Group Chat
        <small>Loading…</small>
      </div>
    </div>
    <script type="module" src="./web/main.ts"></script>
  </body>
</html>
