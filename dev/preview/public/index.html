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
      /* As on a phone, a multiline field grows with its text and an unchecked box has no fill. */
      textarea {
        field-sizing: content;
      }
      input[type='checkbox'] + div {
        border-radius: inherit;
        background-color: transparent;
      }
      #device-controls {
        position: absolute;
        z-index: 1;
        top: 96px;
        left: min(50% + 235px, 100% - 164px);
        width: 140px;
        padding: 12px;
        border-radius: 8px;
        background: #3a3e46;
        font: 13px system-ui;
      }
      #device-controls summary {
        cursor: pointer;
      }
      /* Closed, it fits within the app's 16-point screen margin. */
      #device-controls:not([open]) {
        left: min(50% + 235px, 100% - 16px);
        width: 16px;
        padding: 0;
      }
      #device-controls:not([open]) summary {
        padding: 8px 0;
        line-height: 16px;
        writing-mode: vertical-rl;
      }
      #device-controls fieldset {
        display: grid;
        gap: 4px;
        margin: 12px 0 0;
        padding: 4px 0 0;
        border: 0;
      }
      #device-controls button {
        padding: 8px;
        border: 0;
        border-radius: 6px;
        background: #22262d;
        cursor: pointer;
      }
      #device-controls button[aria-pressed='true'] {
        background: #ff8534;
        color: #14100c;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <details id="device-controls"><summary>Device controls</summary></details>
  </body>
</html>
