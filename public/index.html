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
      /* Ink inside white, so that it shows on a blue button, on paper and on a photo. */
      :focus-visible {
        outline: 3px solid #111820;
        outline-offset: -3px;
      }
      /* Outside a field, whose own border may be marking an error. */
      :is(input, textarea):focus-visible {
        outline-color: #0b4a8f;
        outline-offset: 0;
      }
      [role][tabindex='0']:focus-visible::after {
        content: '';
        position: absolute;
        inset: 0;
        z-index: 1;
        border: 3px solid #111820;
        box-shadow: inset 0 0 0 2px #ffffff;
        pointer-events: none;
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
