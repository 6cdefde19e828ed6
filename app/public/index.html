<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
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
      div:has(> [data-list-cell]) {
        reading-flow: source-order;
      }
      /* The splash, for the seconds that the script takes on a slow connection. */
      #root:empty {
        background: #000 url(/app/mark.svg) center / 160px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. এই অ্যাপের জন্য জাভাস্ক্রিপ্ট দরকার।</noscript>
    <div id="root"></div>
  </body>
</html>
