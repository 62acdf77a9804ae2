import { createHash } from 'node:crypto';

const INLINE_SCRIPT = /<script\b[^>]*>(.*?)<\/script>/gs;

/** Builds the policy for one exported page, which allows its inline scripts by their hashes. */
export function buildContentSecurityPolicy(html: string, publicUrl: string): string {
  const scriptHashes = [...html.matchAll(INLINE_SCRIPT)].flatMap(([, script]) =>
    script ? `'sha256-${createHash('sha256').update(script).digest('base64')}'` : [],
  );
  return [
    "default-src 'self'",
    // The QR decoder is WebAssembly.
    `script-src 'self' 'wasm-unsafe-eval' ${scriptHashes.join(' ')}`,
    // Radix and sonner insert style elements at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob: mediastream:",
    // Older Safari does not match WebSocket URLs against 'self'.
    `connect-src 'self' ${publicUrl.replace(/^http/, 'ws')}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}
