<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#10375c" />
    <title>Crewslip</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/favicon.png" />
    <style>
      /* A style names one family, so a letter that Poppins lacks would be drawn
         in the default serif font. The browser tries a family's earlier face
         before that. */
      @font-face {
        font-family: Poppins-Regular;
        src:
          local('Arial'), local('Roboto'), local('Liberation Sans'),
          local('DejaVu Sans');
      }
      @font-face {
        font-family: Poppins-Medium;
        src:
          local('Arial'), local('Roboto'), local('Liberation Sans'),
          local('DejaVu Sans');
      }
      @font-face {
        font-family: Poppins-SemiBold;
        src:
          local('Arial Bold'), local('Roboto Bold'),
          local('Liberation Sans Bold'), local('DejaVu Sans Bold');
      }
      @font-face {
        font-family: Poppins-Bold;
        src:
          local('Arial Bold'), local('Roboto Bold'),
          local('Liberation Sans Bold'), local('DejaVu Sans Bold');
      }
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
      /* Focusing an invalid input also reveals the error under it. */
      input,
      textarea {
        scroll-margin-block: 48px;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      /* The stack navigator hides a covered screen with display: none, where
         FlashList measures rows as empty and renders all of them. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* The tab navigator only lowers an inactive tab, which would leave its
         controls in the keyboard's focus order. */
      [style*='z-index: -1'] > [aria-hidden='true'] {
        visibility: hidden;
      }
      /* A mouse cannot drag a horizontal list, so it needs the scrollbar. */
      @media (pointer: fine) {
        [role='radiogroup'] {
          scrollbar-width: thin !important;
        }
      }
    </style>
    <script id="settings" type="application/json"></script>
    <script src="/app.js" defer></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Crewslip.</noscript>
    <div id="root"></div>
  </body>
</html>
