export function createFakeStepStore(overrides = {}) {
  return {
    name: 'healthConnect',
    getAvailability: async () => 'available',
    requestAccess: jest.fn(),
    readDailySteps: async () => [6214, 9120, 5436, 8305, 6988, 12_382, 7639],
    openSettings: jest.fn(),
    ...overrides,
  };
}
