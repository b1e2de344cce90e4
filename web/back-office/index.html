<!doctype html>
<html lang="en" data-mantine-color-scheme="dark">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="robots" content="noindex" />
    <meta property="csp-nonce" nonce="STYLE_NONCE" />
    <!-- Stops the request for /favicon.ico; the application sets the icon. -->
    <link rel="icon" href="data:," />
    <title>Cornerpost back office</title>
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <noscript>The back office needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
