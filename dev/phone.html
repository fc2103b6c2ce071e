<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Tallycut</title>
    <link rel="icon" href="/favicon.svg">
    <link rel="stylesheet" href="/fonts.css">
    <style>
      html, body, #root { height: 100%; margin: 0; overflow: hidden; }
      #root { display: flex; }
      /* As on a phone, scroll bars take no space and a drag selects no text. */
      * { scrollbar-width: none; }
      body { user-select: none; }
      /* Without a GPU, Chromium misplaces a partly covered WebGL canvas unless it has its own render pass. */
      [role='img'] canvas { filter: brightness(1); }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/phone/main.jsx"></script>
  </body>
</html>
