export function createUser(overrides = {}) {
  return { id: 'user-mei', nickname: 'Mei', avatarMediaKey: null, avatarColorIndex: 1, isDeleted: false, ...overrides };
}

export function createProfile(overrides = {}) {
  return {
    ...createUser({ id: 'test-user', nickname: 'Lena' }),
    publicId: 'K7QM42XD',
    phone: null,
    email: 'lena@example.com',
    role: 'user',
    language: 'en',
    timeZone: 'UTC',
    isOnboarded: true,
    isSuspended: false,
    ...overrides,
  };
}

export function createPage(items) {
  return { items, nextCursor: null };
}
