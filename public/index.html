<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#f4f4f5"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#16181b"
      media="(prefers-color-scheme: dark)" />
    <title>Homestand</title>
    <meta property="og:title" content="Homestand tournament scoreboard" />
    <meta
      name="description"
      property="og:description"
      content="Free schedules, scores and brackets for youth softball and baseball tournaments." />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Homestand" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
  </head>
  <body>
    <noscript>Turn on JavaScript to see schedules and scores.</noscript>
    <div id="root"></div>
  </body>
</html>
