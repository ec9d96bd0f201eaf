<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-square.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <meta name="theme-color" content="#F7F5F1" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121415" media="(prefers-color-scheme: dark)" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f7f5f1, #121415);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#0b6660, #5fcfc4);
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Bu uygulama için JavaScript gerekir. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
