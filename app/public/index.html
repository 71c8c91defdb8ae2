<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#000000" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <title>Lumber Measurement</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #000000;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript style="color: #ffffff">Lumber Measurement needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
