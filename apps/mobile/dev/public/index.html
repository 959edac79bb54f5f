<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Meanwhile</title>
    <style>
      /* NativeWind reads this before its own style sheet has loaded. */
      :root {
        --css-interop-darkMode: media;
        color-scheme: dark light;
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Fields draw their own focus, as they do on the phone. */
      input,
      textarea {
        outline: none;
      }
      /* A multi-line field grows with its text, as it does on the phone. */
      textarea {
        field-sizing: content;
      }
      /* react-native-web ignores a switch's thumb colour while it is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
