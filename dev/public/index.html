<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* Text inputs and scroll views as a phone draws them. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }

      /* A covered screen keeps its layout on a phone. At zero height, FlashList mounts every row. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* The safe-area library measures this element. The insets are a small and a notched phone's. */
      body > div[style*='safe-area-inset'] {
        padding-top: 20px !important;
      }
      @media (min-height: 700px) {
        body > div[style*='safe-area-inset'] {
          padding-top: 47px !important;
          padding-bottom: 34px !important;
        }
      }

      #dev-controls {
        display: none;
      }

      @media (min-width: 700px) {
        html {
          width: 390px;
          height: min(844px, 100vh);
          margin: max(0px, 50vh - 422px) auto 0;
          background: #d9cfbe;
        }
        /* The transform makes the body contain fixed-position modals. */
        body {
          border-radius: 36px;
          clip-path: inset(0 round 36px);
          transform: translateZ(0);
        }
      }
      @media (min-width: 920px) {
        #dev-controls {
          display: grid;
          align-content: safe center;
          gap: 10px;
          position: fixed;
          inset: 16px auto 16px calc(50% + 230px);
          width: 220px;
          overflow-y: auto;
          color: #33302a;
          font: 13px system-ui;
        }
        #dev-controls label {
          display: grid;
          gap: 2px;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
