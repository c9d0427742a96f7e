/** The global setup fills these variables, unless they already name running servers. */
export function getServerUrls() {
  return { apiUrl: process.env.E2E_API_URL, previewUrl: process.env.E2E_PREVIEW_URL };
}
