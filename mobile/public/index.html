<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#fbf7ec" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1b1915" media="(prefers-color-scheme: dark)" />
    <link rel="apple-touch-icon" href="/app/touch-icon.png" />
    <style>
      /* The theme's page colours, shown until the app has loaded. */
      html {
        background: #fbf7ec;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #1b1915;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Townmend needs JavaScript. Turn it on for this site and reload the page.</noscript>
    <div id="root"></div>
  </body>
</html>
