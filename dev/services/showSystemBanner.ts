const CLASS_NAME = 'system-banner';

/** Stands in for interface that the operating system draws, such as a notification. A press dismisses it. */
export function showSystemBanner(title: string, body: string, onPress?: () => void): void {
  const banner = document.createElement('button');
  banner.className = CLASS_NAME;
  banner.append(Object.assign(document.createElement('strong'), { textContent: title }), body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  document.body.append(banner);
}

export function clearSystemBanners(): void {
  document.querySelectorAll(`.${CLASS_NAME}`).forEach(banner => banner.remove());
}
