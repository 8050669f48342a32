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
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="preload" href="/fonts/inter-400.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/inter-600.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/inter-700.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      /* Swap: if a late cut were left out, a name would be part Inter and part not. */
      @font-face {
        font-family: Inter;
        font-weight: 400;
        font-display: swap;
        src: url('/fonts/inter-400.woff2');
      }
      @font-face {
        font-family: Inter;
        font-weight: 600;
        font-display: swap;
        src: url('/fonts/inter-600.woff2');
      }
      @font-face {
        font-family: Inter;
        font-weight: 700;
        font-display: swap;
        src: url('/fonts/inter-700.woff2');
      }
      /* For names, fetched when one needs it; scripts/cutFonts.mjs cuts to this range. It leaves
         out U+AE and U+B7, which the app's own words use. */
      @font-face {
        font-family: Inter;
        font-weight: 400;
        font-display: swap;
        src: url('/fonts/inter-400-accents.woff2');
        unicode-range: U+A1-AD, U+AF-B6, U+B8-17F, U+1A0-1A1, U+1AF-1B0, U+218-21B, U+1EA0-1EF9;
      }
      @font-face {
        font-family: Inter;
        font-weight: 600;
        font-display: swap;
        src: url('/fonts/inter-600-accents.woff2');
        unicode-range: U+A1-AD, U+AF-B6, U+B8-17F, U+1A0-1A1, U+1AF-1B0, U+218-21B, U+1EA0-1EF9;
      }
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
      #launch {
        position: absolute;
        inset: 35% 24px auto;
        font:
          16px/20px system-ui,
          sans-serif;
        text-align: center;
      }
      #launch h1 {
        font-size: 20px;
      }
      #launch button {
        padding: 16px 32px;
        border: 0;
        border-radius: 14px;
        background: #1f6feb;
        color: #ffffff;
        font: inherit;
        font-weight: 600;
      }
      #root:not(:empty) + #launch {
        display: none;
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
    <div id="launch">
      <h1>Score Predictor</h1>
      <div id="launch-failure" role="alert" hidden>
        <p>The app could not load. Check your connection, or try again in a few minutes.</p>
        <button onclick="location.reload()">Reload</button>
      </div>
    </div>
    <script>
      // A script that does not arrive, or that throws, as a page sent in its place does.
      addEventListener(
        'error',
        ({ target }) => {
          if (target === window || target instanceof HTMLScriptElement)
            document.getElementById('launch-failure').hidden = false;
        },
        true
      );
    </script>
  </body>
</html>
