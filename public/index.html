<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f7f6f3" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111312" media="(prefers-color-scheme: dark)" />
    <title>Production Book</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="preload" href="/fonts/inter-latin-wght-normal.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        font-display: swap;
        src: url(/fonts/inter-latin-ext-wght-normal.woff2) format('woff2');
        unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
      }
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        font-display: swap;
        src: url(/fonts/inter-latin-wght-normal.woff2) format('woff2');
        unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f7f6f3;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      [role='dialog']:focus {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #111312;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Production Book needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
