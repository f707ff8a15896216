import type { TokenStorage } from '@/services/tokenStorage';

const SESSION_KEY = 'preview.session';

// A test login arrives in the URL fragment, as `#session=<JSON>`.
const linkedSession = new URLSearchParams(location.hash.slice(1)).get('session');
if (linkedSession) {
  sessionStorage.setItem(SESSION_KEY, linkedSession);
  history.replaceState(null, '', location.pathname + location.search);
}

/** Keeps the session for one browser tab, so that two tabs are two users. */
export const tabTokenStorage: TokenStorage = {
  loadSession: async () => JSON.parse(sessionStorage.getItem(SESSION_KEY) ?? 'null'),
  saveSession: async (session) => sessionStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  deleteSession: async () => sessionStorage.removeItem(SESSION_KEY),
};
