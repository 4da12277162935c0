<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        /* The splash, until the app covers it. */
        background: url('/splash-light.svg') center / 140px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        #root {
          background-image: url('/splash-dark.svg');
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tandem Logbook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
