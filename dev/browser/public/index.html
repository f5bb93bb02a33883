<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Ambleline</title>
    <script>
      // React Native measures the window, so a wide window shows the app in a phone-sized frame.
      if (window.top === window && window.innerWidth > 500) location.replace('/frame.html');
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* In place of the phone's system font. A font that the app names is inline, and wins. */
      #root [dir],
      #root input,
      #root textarea {
        font-family: Inter, 'Preview Emoji', sans-serif;
      }
      #root input,
      #root textarea,
      #root [tabindex]:not([role]) {
        outline: none;
      }
      #root * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
