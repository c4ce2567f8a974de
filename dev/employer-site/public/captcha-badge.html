<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>CAPTCHA</title>
    <link rel="stylesheet" href="/_assets/site.css" />
  </head>
  <body class="captcha-widget">
    <span class="hint">Protected against spam</span>
  </body>
</html>
