<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#FCFBF8" />
    <meta name="description" content="Learn vocabulary from the day's news, at your level, in ten languages." />
    <title>NewsVocab</title>
    <link rel="icon" href="{{icon}}" />
    <link rel="stylesheet" href="{{styles}}" />
    <script type="module" src="{{app}}"></script>
    {{preloads}}
  </head>
  <body>
    <noscript>NewsVocab needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
