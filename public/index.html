<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFFFF" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#ffffff, #0f1218);
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // The chosen theme, before the app has loaded, so that the page never flashes the other.
      try {
        const { theme } = JSON.parse(localStorage.settings);
        if (theme !== 'system') document.documentElement.style.colorScheme = theme;
      } catch {}
    </script>
  </head>
  <body>
    <noscript>Score Predictor needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
