const TOAST_DURATION_MS = 4000;

const TOAST_STYLE = `
  position: fixed; top: 12px; left: 12px; right: 12px; z-index: 1000;
  max-width: 360px; margin: auto; padding: 12px 16px; border-radius: 14px;
  background: #e4e9e9; color: #000; font: 14px/20px Inter-Regular, sans-serif;
  white-space: pre-line; pointer-events: none;
`;

/** Stands in for system UI. Automated browsers read `standInEvents` instead. */
export function showToast(text: string, onClick?: () => void): void {
  if (navigator.webdriver) {
    return;
  }
  const toast = document.createElement('div');
  toast.textContent = text;
  toast.style.cssText = TOAST_STYLE;
  if (onClick) {
    toast.style.pointerEvents = 'auto';
    toast.style.cursor = 'pointer';
    toast.addEventListener('click', () => {
      toast.remove();
      onClick();
    });
  }
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}
