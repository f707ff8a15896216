const AUTO_DISMISS_MS = 20_000;

/** Shows a banner above the app, where a phone would show a system notification. */
export function showSystemBanner(title: string, body: string, onTap?: () => void): void {
  const banner = document.createElement('button');
  banner.className = 'system-banner';
  banner.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    Object.assign(document.createElement('span'), { textContent: body }),
  );
  banner.onclick = () => {
    banner.remove();
    onTap?.();
  };
  dismissSystemBanners();
  document.body.prepend(banner);
  setTimeout(() => banner.remove(), AUTO_DISMISS_MS);
}

export function dismissSystemBanners(): void {
  document.querySelectorAll('.system-banner').forEach((banner) => banner.remove());
}
