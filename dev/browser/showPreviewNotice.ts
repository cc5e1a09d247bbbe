const NOTICE_DURATION_MS = 6000;

/** Explains a limit of the browser that a phone does not have. */
export function showPreviewNotice(message: string): void {
  const notice = document.body.appendChild(document.createElement('div'));
  notice.role = 'status';
  notice.textContent = message;
  notice.style.cssText =
    'position: fixed; inset: auto 0 0; padding: 12px; background: #fde68a; font: 14px sans-serif; pointer-events: none';
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
