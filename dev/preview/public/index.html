<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pourpace preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        color-scheme: dark;
      }
      body {
        background: #2a2d33;
      }
      /* Modals are appended to the body; the transform confines their fixed positioning to the phone's width. */
      body > div {
        position: absolute;
        inset: 0;
        max-width: 430px;
        margin: auto;
        transform: translateZ(0);
      }
      body > div:empty {
        display: none;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      input,
      textarea {
        outline: none;
      }
      #device-controls {
        position: absolute;
        top: 16px;
        left: calc(50% + 235px);
        display: grid;
        gap: 8px;
        font: 14px system-ui;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="device-controls"></aside>
  </body>
</html>
