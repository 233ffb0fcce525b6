<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1"
    />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' blob:; worker-src blob:; style-src 'unsafe-inline'; font-src data:; img-src data: blob:"
    />
    <title>PDF chart</title>
    <style>
      #scroller {
        position: fixed;
        inset: 0;
        overflow: auto;
        overflow-anchor: none;
        outline: none;
        scrollbar-width: none;
        touch-action: pan-x pan-y;
        -webkit-tap-highlight-color: transparent;
        -webkit-user-select: none;
        user-select: none;
      }
      .page {
        position: relative;
        overflow: hidden;
        border-radius: 4px;
        background: #fff;
      }
      .page + .page {
        /* A percentage of the width, so that the whole layout scales with zoom. */
        margin-top: 2%;
      }
      .page::after {
        content: '';
        position: absolute;
        inset: 0;
        border: 1px solid #cdd5d6;
        border-radius: inherit;
      }
      canvas {
        position: absolute;
        width: 100%;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <main id="scroller" tabindex="0"><div id="pages"></div></main>
    <script></script>
  </body>
</html>
