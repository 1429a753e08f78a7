const HTTPS_URL_RULE = { pattern: /^https:\/\/\S+$/, description: 'an https URL' };

const RULES_BY_NAME = {
  appStoreUrl: {
    pattern: /^https:\/\/apps\.apple\.com\/\S*id\d+\S*$/,
    description: 'https://apps.apple.com/app/id<number>',
  },
  playStoreUrl: HTTPS_URL_RULE,
  forecastUrl: HTTPS_URL_RULE,
  // Printable ASCII only: Android's HTTP client throws on other characters in a header value.
  forecastContact: {
    pattern: /^[!-~]+\.[!-~]+$/,
    description: 'an email address or a URL, in ASCII',
  },
  orbitalDataUrl: HTTPS_URL_RULE,
};

/** Returns an error message for each missing or malformed property of `publisherValues`. */
function listPublisherErrors(publisherValues) {
  const errors = [];
  for (const [name, { pattern, description }] of Object.entries(RULES_BY_NAME)) {
    const value = publisherValues[name] ?? '';
    if (!pattern.test(value)) errors.push(`${name} is "${value}"; expected ${description}`);
  }
  return errors;
}

module.exports = { listPublisherErrors };
