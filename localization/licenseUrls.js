export const CC_BY_URL = 'https://creativecommons.org/licenses/by/4.0/';
export const CC_BY_SA_URL = 'https://creativecommons.org/licenses/by-sa/4.0/';
