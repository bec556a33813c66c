/** Joins the parts of a detail line, such as "박순자 · 벼", and omits the empty ones. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
