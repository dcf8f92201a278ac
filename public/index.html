<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Welding Inspection Report</title>
    <meta
      name="description"
      content="Pin welds on a drawing, record inspections and hand the client a signed PDF, offline."
    />
    <meta name="theme-color" content="#FFFFFF" />
    <meta name="color-scheme" content="only light" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* Screens scroll, the page does not: a pull must never reload a half-filled form. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      /* The splash, until the first screen covers it. */
      #root {
        display: flex;
        background: #ffffff url('/icons/splash.png') center / 160px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Welding Inspection Report needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
