const BANNER_ID = 'push-banner';
const DISPLAY_DURATION_MS = 8000;
const BANNER_STYLE = `
  position: fixed; top: 12px; left: 12px; z-index: 100000; width: calc(100% - 24px);
  padding: 14px 16px; border: 0; border-radius: 20px; box-shadow: 0 8px 24px #0008;
  background: #f8fafc; color: #0f172a; font: 14px/20px system-ui, sans-serif;
  text-align: left; overflow-wrap: anywhere; cursor: pointer;`;

export function hidePushBanner(): void {
  document.getElementById(BANNER_ID)?.remove();
}

/** Draws a notification above the app, as the phone's system would. */
export function showPushBanner(title: string, body: string, onPress: () => void): void {
  const heading = document.createElement('strong');
  heading.style.display = 'block';
  heading.textContent = title;

  const banner = document.createElement('button');
  banner.id = BANNER_ID;
  banner.ariaLabel = `Push notification: ${title}. ${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, body);
  banner.onclick = () => {
    banner.remove();
    onPress();
  };

  hidePushBanner();
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
