/**
 * Returns the non-empty `lines` followed by `appStoreUrl` and `playStoreUrl` where they are set,
 * because the recipient may use either platform.
 */
export function formatShareMessage(lines, { appStoreUrl, playStoreUrl }) {
  return [...lines, appStoreUrl, playStoreUrl].filter(Boolean).join('\n');
}
