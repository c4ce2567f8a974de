<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Rolelane</title>
    <link rel="stylesheet" href="theme.css" />
    <link rel="stylesheet" href="popup.css" />
    <script defer src="popup.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
