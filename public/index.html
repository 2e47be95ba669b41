<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* A sideways stroke on the board must not become the browser's Back. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Controls draw their own focus ring, and need room for it when scrolled into view. */
      [tabindex] {
        scroll-margin: 24px;
      }
      /* Korean reads best when lines break between words. */
      :lang(ko) {
        word-break: keep-all;
      }
      #announcer {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <noscript>Logic Puzzles needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" role="log" aria-live="polite"></div>
  </body>
</html>
