import { type Palette, palettes, radii } from '@serambi/design-tokens';

function declareColors(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

export const STYLESHEET = `
:root{color-scheme:light dark;${declareColors(palettes.light)}}
@media screen and (prefers-color-scheme:dark){:root{${declareColors(palettes.dark)}}}
*{box-sizing:border-box;margin:0}
body{max-width:27.5rem;margin:auto;padding:12px 20px 32px;background:var(--background);color:var(--text);
  font:.9375rem/1.47 "Plus Jakarta Sans",system-ui,sans-serif;overflow-wrap:anywhere}
a{color:inherit}
a:focus-visible{outline:2px solid var(--accent);outline-offset:2px}
a:active{opacity:.75}
nav{display:flex;flex-wrap:wrap;margin-bottom:12px;padding:3px;border-radius:${radii.input}px;background:var(--surfaceMuted)}
nav a{flex:auto;display:grid;place-items:center;min-height:44px;padding:0 8px;border-radius:13px;
  color:var(--textSecondary);font-size:.875rem;font-weight:600;text-decoration:none}
nav [aria-current]{background:var(--surface);color:var(--text)}
article{overflow:hidden;border:1px solid var(--border);border-radius:${radii.card}px;background:var(--surface);box-shadow:0 8px 24px #16202e0f}
article header{display:flex;flex-wrap:wrap;gap:8px 12px;align-items:center;padding:16px 20px;background:var(--inverseSurface);color:var(--onInverse)}
article header div{flex:1 1 9rem}
h1{font-size:1.375rem;line-height:1.3;font-weight:800;letter-spacing:-.01em}
.overline{color:var(--inverseAccent);font-size:.6875rem;font-weight:700;letter-spacing:.06em;text-transform:uppercase}
.badge{padding:4px 12px;border-radius:${radii.full}px;background:var(--infoSurface);color:var(--info);font-size:.8125rem;font-weight:700}
.active,.visiting{background:var(--successSurface);color:var(--success)}
.on_hold{background:var(--warningSurface);color:var(--warning)}
.codes{padding:16px 20px;text-align:center}
.hint{font-size:.875rem;font-weight:600;text-wrap:balance}
.codes img{display:block;max-width:100%;height:auto;margin:8px auto;border-radius:12px;image-rendering:pixelated}
.short-code{font-size:1.75rem;line-height:1.2;font-weight:800;letter-spacing:.08em;font-variant-numeric:tabular-nums}
dt,.secondary,footer{color:var(--textSecondary);font-size:.8125rem;font-weight:400}
dl{position:relative;display:flex;flex-wrap:wrap;gap:12px 16px;padding:14px 20px;border-top:1px solid var(--border)}
dl div:first-child{flex:1 1 9rem}
dd{font-weight:700;word-break:keep-all;white-space:pre-line}
.codes+dl{border-top:2px dashed var(--border)}
.codes+dl div:first-child{flex-basis:auto}
.codes+dl::before,.codes+dl::after{content:"";position:absolute;top:-12px;left:-12px;width:20px;height:20px;
  border:1px solid var(--border);border-radius:50%;background:var(--background)}
.codes+dl::after{left:auto;right:-12px}
.actions{display:flex;flex-wrap:wrap;gap:8px;margin-top:12px}
.actions a{flex:1 1 auto;display:flex;gap:8px;align-items:center;justify-content:center;min-height:52px;padding:8px 16px;
  border-radius:${radii.button}px;background:var(--accentSurface);color:var(--accent);font-weight:700;text-decoration:none}
.actions [download]{background:var(--accent);color:var(--onAccent)}
main svg{flex:none;width:20px;height:20px;fill:none;stroke:currentColor;stroke-width:1.8;stroke-linecap:round;stroke-linejoin:round}
.ended{display:grid;gap:8px;justify-items:center;margin-top:12vh;padding:40px 24px;text-align:center}
.ended svg{width:72px;height:72px;margin-bottom:8px;padding:20px;border-radius:50%;background:var(--accentSurface);color:var(--accent)}
.ended p{color:var(--textSecondary)}
footer{display:grid;gap:8px;margin-top:20px;text-align:center}
.brand{display:flex;gap:8px;align-items:center;justify-content:center;margin-top:8px;color:var(--text);font-size:.9375rem;font-weight:800}
.brand svg{width:24px}
@media print{
  :root{color-scheme:light}
  nav,.actions{display:none}
  body{background:none}
  article{border-color:var(--inputBorder);box-shadow:none;break-inside:avoid}
  article header,.overline,.badge{background:none;color:var(--text)}
}`.replace(/\n\s*/g, '');
