<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Ambleline preview</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: light-dark(#dee2df, #292f2a);
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh);
        border: 0;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Ambleline" allow="autoplay"></iframe>
  </body>
</html>
