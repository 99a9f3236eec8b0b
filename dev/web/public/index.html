<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Dosewren</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <link rel="stylesheet" href="/systemUi.css" />
    <link rel="stylesheet" href="/widgets.css" />
  </head>
  <body>
    <div id="phone">
      <div id="root"></div>
      <div id="system-ui"></div>
    </div>
    <div id="dev-panel"></div>
  </body>
</html>
