<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Upyonder</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #000;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
      }
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: hidden;
      }
      /* On a phone, a double tap selects no text outside a text input. */
      #root {
        user-select: none;
      }
      /* A phone draws no focus ring around a text input. */
      #root input,
      #root textarea {
        outline: none;
      }
      /* DoubleTapGuard uses page coordinates, whose origin is the app's corner only on a phone. */
      #tap-dead-zone {
        position: fixed;
      }
      #camera-lights {
        position: absolute;
        inset: 0;
        overflow: hidden;
      }
      .camera-light {
        position: absolute;
        aspect-ratio: 1;
        translate: -50% -50%;
        background: radial-gradient(closest-side, #fff 20%, #ffffff55 45%, transparent);
      }
      #panel {
        display: none;
        width: 260px;
        height: min(844px, 100% - 32px);
        overflow: hidden;
        color: #a1a1aa;
        font:
          14px/1.5 system-ui,
          sans-serif;
      }
      #panel h2 {
        margin: 24px 0 8px;
        color: #fafafa;
        font-weight: 600;
      }
      #panel kbd {
        padding: 1px 6px;
        border-radius: 4px;
        background: #27272a;
        color: #fafafa;
      }
      #panel p,
      #panel li {
        margin-bottom: 6px;
      }
      #outputs li:first-child {
        color: #34d399;
      }
      @media (min-width: 720px) {
        body {
          background: #111113;
        }
        #root {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 28px;
          box-shadow: 0 0 0 4px #27272a;
        }
        #panel {
          display: block;
        }
      }
    </style>
    <script src="/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel">
      <h2>Phone simulator</h2>
      <p>Drag over the sky, with the mouse or a finger, the way you want to turn.</p>
      <p><kbd>←</kbd> <kbd>→</kbd> turn</p>
      <p><kbd>↑</kbd> <kbd>↓</kbd> tilt</p>
      <p><kbd>Q</kbd> <kbd>E</kbd> roll</p>
      <p>The soft white lights are the real sky, as the camera sees it.</p>
      <h2>Speech and other output</h2>
      <ol id="outputs"></ol>
    </aside>
  </body>
</html>
