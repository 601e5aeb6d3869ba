<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sumac preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        /* NativeWind throws at start-up unless this is set before its style sheet loads. */
        --css-interop-darkMode: media;
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* React Native mirrors the alignment of text in a right-to-left layout. */
      :root,
      [style*='direction: ltr'] {
        --line-start: left;
        --line-end: right;
      }
      [dir='rtl'],
      [style*='direction: rtl'] {
        --line-start: right;
        --line-end: left;
      }
      .text-left:not(.text-center) {
        text-align: var(--line-start);
      }
      .text-left.text-right {
        text-align: var(--line-end);
      }
      /* Gestures on a phone pass through an invisible view, such as a swipe row's unused side. */
      [style*='opacity: 0;'] {
        pointer-events: none !important;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
