<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" type="image/png" href="data:," />
    <script>
      // Before the first paint, and long before the app: the saved theme's ground and icon.
      {
        const grounds = { retail: '#D9BF97', night: '#12161F', grid: '#FBFCFD' };
        const theme = JSON.parse(localStorage.getItem('settings\\theme')) ?? 'retail';
        document.documentElement.style.setProperty('--launch-ground', grounds[theme]);
        document.querySelector('link[rel=icon]').href = `/icons/${theme}.png`;
      }
    </script>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        background-color: var(--launch-ground);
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
    <noscript
      >Lucky Diary needs JavaScript. <span lang="ko">자바스크립트를 켜 주세요.</span></noscript
    >
    <div id="root"></div>
  </body>
</html>
