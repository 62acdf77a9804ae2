/** Joins the parts that are present, as in `Blk 14 · 25 min ago`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
