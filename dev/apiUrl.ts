/** The end-to-end tests store the address of their own server before the page loads. */
export const apiUrl = localStorage.getItem('preview.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';
