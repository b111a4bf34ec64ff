<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Crewslip</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Poppins-Regular;
        src: url(/fonts/Poppins-Regular.ttf);
      }
      @font-face {
        font-family: Poppins-Medium;
        src: url(/fonts/Poppins-Medium.ttf);
      }
      @font-face {
        font-family: Poppins-SemiBold;
        src: url(/fonts/Poppins-SemiBold.ttf);
      }
      @font-face {
        font-family: Poppins-Bold;
        src: url(/fonts/Poppins-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script id="settings" type="application/json"></script>
    <script src="/app.js" defer></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
