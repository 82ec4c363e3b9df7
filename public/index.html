<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        /* Korean wraps between words. */
        word-break: keep-all;
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <noscript>Lucky Diary needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
