<!doctype html>
<html lang="it">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/fonts/Nunito-Bold.ttf" as="font" crossorigin />
    <link rel="preload" href="/fonts/Nunito-Black.ttf" as="font" crossorigin />
    <link rel="stylesheet" href="/fonts/page.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
