@font-face {
  font-family: antoutline;
  src: url('/antoutline.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root,
.layer {
  display: flex;
  flex-direction: column;
}

.layer {
  position: absolute;
  inset: 0;
  overflow: clip;
}

/* Unlike `display: none`, this keeps the page's layout and scroll offset. */
.covered {
  visibility: hidden;
}

/* Chromium applies this only in mobile emulation. */
.large-text [data-screen] {
  text-size-adjust: 160%;
}

/* Icons and drawings do not follow the system text size on a phone. */
[style*='antoutline'],
svg {
  text-size-adjust: 100%;
}

@media (min-width: 901px) and (pointer: fine) {
  html {
    display: grid;
    place-items: center;
    background: #5f666d;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 20px;
    box-shadow: 0 0 0 8px #1b1d20;
    /* Keeps fixed-position modals inside the frame. */
    contain: strict;
  }
}
