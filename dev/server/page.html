<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stayward</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script>
      // React Native's start-up code defines `global`, and libraries read it.
      window.global = window;
      // `Dimensions` reads the visual viewport and must report the phone frame.
      Object.defineProperties(window.visualViewport, {
        width: {get: () => document.body.clientWidth},
        height: {get: () => document.body.clientHeight},
      });
    </script>
    <script src="{{bundlePath}}"></script>
  </body>
</html>
