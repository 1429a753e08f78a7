/**
 * Returns the non-empty `lines` followed by both store links, because the recipient may use either
 * platform.
 */
export function formatShareMessage(lines, { appStoreUrl, playStoreUrl }) {
  return [...lines, appStoreUrl, playStoreUrl].filter(Boolean).join('\n');
}
