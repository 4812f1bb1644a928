import { lightColors } from '@/theme';

/**
 * The sign has a fixed size that fits A4 and Letter, and the QR code takes the
 * height that the text leaves. It has no CSS background, which printing may
 * drop, and brings its own margin, because expo-print adds none.
 */
export const SIGN_CSS = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    min-height: 98vh;
    padding: 48px 0 28px;
    color: ${lightColors.heading};
    font-family: system-ui, sans-serif;
    line-height: 1.2;
    text-align: center;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  main {
    display: flex;
    flex-direction: column;
    width: 660px;
    height: 890px;
    padding: 56px 40px 48px;
    border: 6px solid ${lightColors.primary};
    border-radius: 44px;
  }
  h1 { font-weight: 600; letter-spacing: -0.01em; }
  .short-name { font-size: 42px; }
  .long-name { font-size: 30px; }
  hr { width: 64px; margin: 26px auto 22px; border: 2px solid ${lightColors.star}; border-radius: 2px; }
  h2 { color: ${lightColors.primary}; font-size: 70px; font-weight: 800; letter-spacing: -0.03em; }
  .instruction { margin-top: 6px; color: ${lightColors.body}; font-size: 22px; }
  svg { flex: 1 1 0; width: 100%; min-height: 0; }
  .link-label { color: ${lightColors.secondary}; font-size: 18px; }
  .link { margin-top: 4px; font-size: 21px; font-weight: 600; }
`;
