const BANNER_DURATION_MS = 15_000;

// The body is the phone's screen, so a container outside it cannot overlap the app or its modals.
const container = document.createElement('aside');
container.className = 'system-banners';
document.documentElement.append(container);

/**
 * Shows `text` outside the app, in place of system UI. A click dismisses it and calls `onClick`.
 * Returns the banner element.
 */
export const showSystemBanner = (text, onClick) => {
  const banner = document.createElement('button');
  banner.className = 'system-banner';
  banner.textContent = text;
  banner.addEventListener('click', () => {
    banner.remove();
    onClick?.();
  });
  container.prepend(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  return banner;
};
