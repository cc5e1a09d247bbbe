const PREVIEW_CSS = `
  /* The app draws its own focus border. */
  input, textarea { outline: none; }

  /* A gesture detector turns off the browser's scrolling, which the move strip needs. */
  div[style*='touch-action']:has([role='radio'][aria-label^='Move ']) {
    touch-action: pan-x !important;
  }

  /* Without a GPU, Chromium culls the wrong part of a WebGL canvas that an opaque layer covers. */
  [data-testid='video'] { opacity: 0.999; }
`;

export function addPreviewStyles(): void {
  document.head.appendChild(document.createElement('style')).textContent = PREVIEW_CSS;
}
