/** Shows `text` above the app, in place of system UI. A click dismisses it and calls `onClick`. */
export const showSystemBanner = (text, onClick) => {
  const banner = document.createElement('button');
  banner.className = 'system-banner';
  banner.textContent = text;
  banner.addEventListener('click', () => {
    banner.remove();
    onClick?.();
  });
  document.body.append(banner);
};
