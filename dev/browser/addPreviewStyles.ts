const PREVIEW_CSS = `
  /* The app draws its own focus border. */
  input, textarea { outline: none; }

  /* A browser decides at touch down whether a touch scrolls, so only the selected move drags. */
  div:has(> [role='radio'][aria-label^='Move '][aria-checked='false']) {
    touch-action: pan-x !important;
  }

  /* Without a GPU, Chromium culls the wrong part of a WebGL canvas that an opaque layer covers. */
  [data-testid='video'] { opacity: 0.999; }
`;

export function addPreviewStyles(): void {
  document.head.appendChild(document.createElement('style')).textContent = PREVIEW_CSS;
}
