<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Kiracı Yorumları</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-square.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <meta name="theme-color" content="#0A4F4B" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D2F2D" media="(prefers-color-scheme: dark)" />
    <style>
      /* The device's own typeface, which Android also knows as Tahoma. Only the rest fetch ours. */
      :root {
        --font:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Tahoma, Bundled, Meanwhile,
          sans-serif;
      }
      @font-face {
        font-family: Bundled;
        font-weight: 100 900;
        font-display: swap;
        src: url('/vendor/roboto-latin-ext-wght-normal.woff2');
        unicode-range: U+100-2BA, U+20BA;
      }
      @font-face {
        font-family: Bundled;
        font-weight: 100 900;
        font-display: swap;
        src: url('/vendor/roboto-latin-wght-normal.woff2');
        unicode-range: U+20-FF, U+131, U+2000-206F, U+20AC;
      }
      /* As wide as ours, so that lines break alike before and after it arrives. */
      @font-face {
        font-family: Meanwhile;
        font-weight: 400 500;
        src: local('Liberation Sans');
        size-adjust: 98.5%;
      }
      @font-face {
        font-family: Meanwhile;
        font-weight: 600 700;
        src: local('Liberation Sans Bold');
        size-adjust: 94.3%;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--canvas, light-dark(#f7f5f1, #121415));
      }
      #root {
        display: flex;
      }
      /* Two rings, so that one of them shows on any ground. */
      :is(:focus-visible, :where(:has(> [enterkeyhint='search']:focus-visible))) {
        outline: 2px solid var(--accent);
        outline-offset: 2px;
        box-shadow: 0 0 0 2px var(--surface);
      }
      :is(input, textarea):focus-visible {
        outline-offset: -1px;
      }
      /* A search field's rings go around its frame, which also holds its buttons. */
      [enterkeyhint='search']:focus-visible {
        outline: none;
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript>Bu uygulama için JavaScript gerekir. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
