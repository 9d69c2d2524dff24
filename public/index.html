<!doctype html>
<!-- A browser's translator would turn the chord "Am" into a word. -->
<html lang="en" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <script>
      // Every address is relative, so "/songbook" needs its slash, unless the host has just removed it.
      if (
        !/(\/|\.html)$/.test(location.pathname) &&
        !performance.getEntriesByType("navigation")[0].redirectCount
      )
        location.replace(`${location.pathname}/`);
    </script>
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#ffffff" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#000000" />
    <link rel="manifest" href="manifest.json" />
    <link rel="icon" href="icons/192.png" />
    <link rel="apple-touch-icon" href="icons/192.png" />
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        /* No pull-to-refresh, and no sideways swipe through the history. */
        overscroll-behavior: none;
        /* Holding a chord opens its diagram, and must not select it. */
        -webkit-user-select: none;
        user-select: none;
        -webkit-touch-callout: none;
      }
      input,
      textarea {
        -webkit-user-select: text;
        user-select: text;
      }
      /* No double-tap zoom. Each scroller starts afresh, so every element needs the rule. */
      * {
        touch-action: manipulation;
      }
      #root {
        position: fixed;
        inset: 0;
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #000;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
