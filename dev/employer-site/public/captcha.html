<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>CAPTCHA</title>
    <link rel="stylesheet" href="/_assets/site.css" />
  </head>
  <body class="captcha-widget">
    <label class="choice"
      ><input
        type="checkbox"
        onchange="
          this.disabled = true;
          parent.postMessage('captcha-passed', location.origin);
        "
      />I'm not a robot</label
    >
  </body>
</html>
