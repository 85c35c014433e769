<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <title>Homestand</title>
    <meta property="og:title" content="Homestand tournament scoreboard" />
    <meta
      name="description"
      property="og:description"
      content="Free schedules, scores and brackets for youth softball and baseball tournaments." />
    <meta property="og:type" content="website" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
  </head>
  <body>
    <noscript>Turn on JavaScript to see schedules and scores.</noscript>
    <div id="root"></div>
  </body>
</html>
