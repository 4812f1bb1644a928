<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Dayline</title>
    <link rel="icon" href="./assets/logo.svg" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to book with Dayline.</noscript>
    <div id="root"></div>
  </body>
</html>
