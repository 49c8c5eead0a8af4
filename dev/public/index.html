<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Snagline preview</title>
    <style>
      html {
        display: flex;
        height: 100%;
        background: #020617;
      }
      /* The transform makes the body the containing block of sheets and other modals. */
      body {
        width: 100%;
        height: 100%;
        margin: auto;
        overflow: clip;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone draws neither scroll bars that take up width nor an outline around a text input. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        min-width: 0;
        outline: none;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      @media (min-width: 600px) {
        body {
          width: 390px;
          max-height: 844px;
          clip-path: inset(0 round 40px);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
