<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pocketwise</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <style>
      html,
      body,
      main {
        height: 100%;
        overflow: hidden;
      }
      main {
        display: flex;
        flex-direction: column;
      }
      input,
      textarea {
        outline: none;
      }
      /* Metro resolves Platform.select to `native`, which gives sortable rows an opaque shadow. */
      [style*='box-shadow'] {
        box-shadow: none !important;
      }
      .system-banner {
        position: fixed;
        inset: 12px 12px auto;
        z-index: 10000;
        display: grid;
        width: min(420px, 100% - 24px);
        margin: auto;
        padding: 12px 16px;
        border-radius: 18px;
        background: Canvas;
        color: CanvasText;
        box-shadow: 0 6px 30px rgb(0 0 0 / 35%);
        font:
          14px/1.4 Inter-Regular,
          sans-serif;
        text-align: left;
      }
    </style>
  </head>
  <body>
    <script src="/dev/main.bundle?platform=web&dev=true&minify=false"></script>
  </body>
</html>
