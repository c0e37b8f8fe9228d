<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="theme-color"
      content="#F8FAFC"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#040908"
      media="(prefers-color-scheme: dark)"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/full.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f8fafc;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #040908;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Finance Habit needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
