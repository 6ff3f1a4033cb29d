<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yardkey</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      /* react-native-safe-area-context reads the insets from the padding of this hidden element. */
      body > div[style*='safe-area-inset'] {
        padding: 47px 0 34px !important;
      }
      /* react-native-web ignores thumbColor on a switch that is on, and uses this teal instead. */
      div[style*='background-color: rgb(0, 150, 136)'] {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/phone.js"></script>
  </body>
</html>
