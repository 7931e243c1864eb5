<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5"
    />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'unsafe-inline' data: blob:"
    />
    <title>Trivet</title>
    <style>
      body {
        margin: 0;
        padding: 12px;
      }
      section {
        max-width: 900px;
        margin: 0 auto 12px;
      }
      canvas {
        display: block;
        width: 100%;
      }
    </style>
  </head>
  <body>
    <script></script>
  </body>
</html>
