<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- SQLite is WebAssembly, and react-native-web writes style elements. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; object-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta name="referrer" content="no-referrer" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F8F3E8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#16140F" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <script src="/generated/sql-host.js"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f8f3e8;
      }
      #root {
        display: flex;
      }
      /* One gold, at 3:1 against both themes. Without specificity, so that a component may differ. */
      :where(:focus-visible) {
        outline: 2px solid #9a7420;
        outline-offset: 2px;
      }
      /* Tabs and scrolling pages reach the window's edge. */
      :where([role='tab'], div:not([role])) {
        outline-offset: -2px;
      }
      :where(h1) {
        outline: none;
      }
      /* The chart library gives its shading no size, and a browser would cut it at 300 by 150. */
      :where(svg:not([width], [viewBox])) {
        width: 100%;
        height: 100%;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #16140f;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
