<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#fdfdfc" />
    <title>Football News Scores</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html {
        background: #fdfdfc;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0f0e0b;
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
      /* Inside the control, where no card can clip it. */
      [tabindex="0"]:focus-visible {
        outline-offset: -2px;
      }
      [aria-level="1"]:focus {
        outline: none;
      }
      button {
        text-align: start;
      }
    </style>
  </head>
  <body>
    <noscript>Football News Scores needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
