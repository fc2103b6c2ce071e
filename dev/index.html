<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Tallycut simulator</title>
    <link rel="icon" href="/favicon.svg">
    <link rel="stylesheet" href="/fonts.css">
    <link rel="stylesheet" href="/page/styles/page.css">
    <link rel="stylesheet" href="/page/styles/phone.css">
    <link rel="stylesheet" href="/page/styles/panel.css">
    <link rel="stylesheet" href="/page/styles/voice-watch.css">
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/page/main.jsx"></script>
  </body>
</html>
