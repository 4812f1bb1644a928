<!doctype html>
<html lang="en">
  <head>
    <title>Dayline</title>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
