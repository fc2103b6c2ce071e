<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Tallycut desktop</title>
    <link rel="icon" href="/icon.svg">
    <style>
      @font-face { font-family: 'CommitMono-400Regular'; src: url('/CommitMono-400Regular.ttf'); }
      @font-face { font-family: 'CommitMono-700Regular'; src: url('/CommitMono-700Regular.ttf'); }
      html, body, #root { height: 100%; margin: 0; }
      #root { display: flex; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.js"></script>
  </body>
</html>
